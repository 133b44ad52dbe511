import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';

import { formatFullDate } from '../../../domain/pay/format-pay';
import { formatInvoiceNumber } from '../../../domain/pay/invoice';
import { useAllInvoices, type InvoiceFilter } from '../../../hooks/pay/use-invoices';
import { Button } from '../../shared/controls/Button';
import { SegmentedControl } from '../../shared/controls/SegmentedControl';
import { Screen } from '../../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../../shared/layout/ScreenHeader';
import { EmptyState } from '../../shared/states/EmptyState';
import { LiveList } from '../../shared/states/LiveList';
import { AmountCard } from '../AmountCard';
import { INVOICE_BADGES } from '../pay-badges';

const SEGMENTS = [
  { value: 'unpaid', label: 'Unpaid' },
  { value: 'paid', label: 'Paid' },
] as const;

const EMPTY_TEXT = {
  unpaid: { title: 'No unpaid invoices', description: 'New invoices appear here after each pay run.' },
  paid: { title: 'No paid invoices yet', description: 'An invoice moves here once it’s paid.' },
};

export function StaffInvoicesScreen() {
  const [filter, setFilter] = useState<InvoiceFilter>('unpaid');
  const invoices = useAllInvoices(filter);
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
        emptyState={
          <EmptyState icon={ReceiptText} {...EMPTY_TEXT[filter]}>
            <Button label="Go back" variant="secondary" onPress={navigateBack} />
          </EmptyState>
        }
        renderItem={(invoice) => (
          <AmountCard
            title={invoice.customer.name}
            description={`${formatInvoiceNumber(invoice)}\n${formatFullDate(invoice.issueDate)}`}
            amountPence={invoice.totalPence}
            badge={INVOICE_BADGES[invoice.status]}
            onPress={() => router.navigate(`/staff/invoice/${invoice.id}`)}
          />
        )}
      />
    </Screen>
  );
}
