import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';

import { formatFullDate } from '../../../domain/format-pay';
import { formatInvoiceNumber } from '../../../domain/models/invoice';
import { useAllInvoices, type InvoiceFilter } from '../../../hooks/use-invoices';
import { Button } from '../../shared/Button';
import { EmptyState } from '../../shared/EmptyState';
import { LiveList } from '../../shared/LiveList';
import { Screen } from '../../shared/Screen';
import { navigateBack, ScreenHeader } from '../../shared/ScreenHeader';
import { SegmentedControl } from '../../shared/SegmentedControl';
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
