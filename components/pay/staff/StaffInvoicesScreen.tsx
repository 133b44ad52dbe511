import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';

import { formatPence } from '../../../domain/core/money';
import { formatCount } from '../../../domain/core/text/format-text';
import type { Invoice } from '../../../domain/pay/invoice';
import { useToday } from '../../../hooks/core/use-now';
import { useAllInvoices, useUnpaidInvoiceTotals, type InvoiceFilter } from '../../../hooks/pay/use-invoices';
import { Button } from '../../shared/controls/Button';
import { SegmentedControl } from '../../shared/controls/SegmentedControl';
import { Screen } from '../../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../../shared/layout/ScreenHeader';
import { EmptyState } from '../../shared/states/EmptyState';
import { LiveList } from '../../shared/states/LiveList';
import { Skeleton } from '../../shared/states/Skeleton';
import { AmountHero } from '../AmountHero';
import { StaffInvoiceCard } from './StaffInvoiceCard';

const SEGMENTS = [
  { value: 'unpaid', label: 'Unpaid' },
  { value: 'paid', label: 'Paid' },
] as const;

const EMPTY_TEXT = {
  unpaid: { title: 'No unpaid invoices', description: 'New invoices appear here after each pay run.' },
  paid: { title: 'No paid invoices yet', description: 'An invoice moves here once it’s paid.' },
};

function TotalOwedHero({ invoices }: { invoices: Invoice[] }) {
  const { data: totals, isFetching } = useUnpaidInvoiceTotals(invoices);
  if (!totals) return isFetching && <Skeleton shape="hero" />;
  return (
    <AmountHero
      label="Total owed"
      figure={formatPence(totals.totalPence)}
      caption={`${formatCount(totals.invoiceCount, 'unpaid invoice')} · oldest first`}
    />
  );
}

export function StaffInvoicesScreen() {
  const [filter, setFilter] = useState<InvoiceFilter>('unpaid');
  const invoices = useAllInvoices(filter);
  const today = useToday();
  return (
    <Screen
      header={
        <ScreenHeader title="Invoices">
          <SegmentedControl segments={SEGMENTS} value={filter} onChange={setFilter} />
        </ScreenHeader>
      }
    >
      <LiveList
        key={filter}
        list={invoices}
        skeleton="rows"
        header={
          filter === 'unpaid' && invoices.data?.length ? <TotalOwedHero invoices={invoices.data} /> : null
        }
        emptyState={
          <EmptyState icon={ReceiptText} {...EMPTY_TEXT[filter]}>
            <Button label="Go back" variant="secondary" onPress={navigateBack} />
          </EmptyState>
        }
        renderItem={(invoice) => <StaffInvoiceCard invoice={invoice} today={today} />}
      />
    </Screen>
  );
}
