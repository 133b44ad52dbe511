import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { formatCount } from '../../../domain/core/format-text';
import { formatPence } from '../../../domain/core/money';
import { formatWorkSummary } from '../../../domain/pay/format-pay';
import { formatInvoiceNumber, type Invoice } from '../../../domain/pay/invoice';
import { sumBy } from '../../../domain/pay/pay';
import { formatWeek } from '../../../domain/pay/pay-weeks';
import { useClientInvoices, useUnpaidInvoices } from '../../../hooks/pay/use-invoices';
import { Button } from '../../shared/controls/Button';
import { Screen } from '../../shared/layout/Screen';
import { TabHeader } from '../../shared/layout/TabHeader';
import { EmptyState } from '../../shared/states/EmptyState';
import { LiveList } from '../../shared/states/LiveList';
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
