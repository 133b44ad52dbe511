import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { formatWorkSummary } from '../../../domain/format-pay';
import { formatCount } from '../../../domain/format-text';
import { formatInvoiceNumber, type Invoice } from '../../../domain/models/invoice';
import { formatPence } from '../../../domain/money';
import { sumBy } from '../../../domain/pay-documents';
import { formatWeek } from '../../../domain/pay-weeks';
import { useClientInvoices, useUnpaidInvoices } from '../../../hooks/use-invoices';
import { Button } from '../../shared/Button';
import { EmptyState } from '../../shared/EmptyState';
import { LiveList } from '../../shared/LiveList';
import { Screen } from '../../shared/Screen';
import { TabHeader } from '../../shared/TabHeader';
import { AmountCard } from '../AmountCard';
import { AmountHero } from '../AmountHero';
import { INVOICE_BADGES } from '../pay-badges';

function openInvoice({ id }: Invoice): void {
  router.navigate(`/client/invoice/${id}`);
}

function AmountDueHero({ unpaidInvoices }: { unpaidInvoices: Invoice[] }) {
  const figure = formatPence(sumBy(unpaidInvoices, (invoice) => invoice.totalPence));
  const oldestInvoice = unpaidInvoices.at(-1);
  if (!oldestInvoice) {
    return <AmountHero gradient="success" label="Amount due" figure={figure} caption="You’re all paid up" />;
  }
  return (
    <AmountHero
      label="Amount due"
      figure={figure}
      caption={`${formatCount(unpaidInvoices.length, 'unpaid invoice')} · includes VAT`}
    >
      <Button
        label={unpaidInvoices.length === 1 ? 'Review and pay' : 'Pay the oldest first'}
        variant="onBrandHero"
        className="pt-3"
        onPress={() => openInvoice(oldestInvoice)}
      />
    </AmountHero>
  );
}

export function InvoicesScreen() {
  const invoices = useClientInvoices();
  const unpaidInvoices = useUnpaidInvoices().data;
  const hasInvoices = Boolean(invoices.data?.length);
  return (
    <Screen header={<TabHeader title="Invoices" />}>
      <LiveList
        list={invoices}
        skeleton="rows"
        header={hasInvoices && unpaidInvoices && <AmountDueHero unpaidInvoices={unpaidInvoices} />}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title="No invoices yet"
            description="Each week we send one invoice for the timesheets you’ve approved."
          >
            <Button label="See timesheets" onPress={() => router.navigate('/client/timesheets')} />
          </EmptyState>
        }
        renderItem={(invoice) => (
          <AmountCard
            title={formatWeek(invoice.weekStart)}
            description={`${formatInvoiceNumber(invoice)}\n${formatWorkSummary(invoice.lines.length, invoice.hours, invoice.isSupplementary)}`}
            amountPence={invoice.totalPence}
            badge={INVOICE_BADGES[invoice.status]}
            onPress={() => openInvoice(invoice)}
          />
        )}
      />
    </Screen>
  );
}
