import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { formatPence } from '../../../domain/core/money';
import { formatDate } from '../../../domain/core/text/format-dates';
import { formatCount, preventLineBreaks } from '../../../domain/core/text/format-text';
import { formatDocumentSummary } from '../../../domain/pay/format-pay';
import { formatInvoiceNumber, isInvoiceOverdue, type Invoice } from '../../../domain/pay/invoice';
import { sumBy } from '../../../domain/pay/pay';
import { formatWeek } from '../../../domain/pay/pay-weeks';
import { useToday } from '../../../hooks/core/use-now';
import { useClientInvoices, useUnpaidInvoices } from '../../../hooks/pay/use-invoices';
import { Button } from '../../shared/controls/Button';
import { Screen } from '../../shared/layout/Screen';
import { TabHeader } from '../../shared/layout/TabHeader';
import { EmptyState } from '../../shared/states/EmptyState';
import { LiveList } from '../../shared/states/LiveList';
import { AmountCard } from '../AmountCard';
import { AmountHero } from '../AmountHero';
import { getInvoiceBadge } from '../pay-badges';

function openInvoice({ id }: Invoice): void {
  router.navigate(`/client/invoice/${id}`);
}

/** Returns `HP-000042`, followed by the due date while the invoice is unpaid. */
function formatInvoiceReference(invoice: Invoice): string {
  const { status, dueDate } = invoice;
  const dueText =
    status !== 'paid' && dueDate ? ` · ${preventLineBreaks(`due ${formatDate(dueDate, 'd MMM')}`)}` : '';
  return formatInvoiceNumber(invoice) + dueText;
}

function AmountDueHero({ unpaidInvoices, today }: { unpaidInvoices: Invoice[]; today: string }) {
  const figure = formatPence(sumBy(unpaidInvoices, (invoice) => invoice.totalPence));
  const oldestInvoice = unpaidInvoices.at(-1);
  if (!oldestInvoice) {
    return <AmountHero gradient="success" label="Amount due" figure={figure} caption="You’re all paid up" />;
  }
  const overdueCount = unpaidInvoices.filter((invoice) => isInvoiceOverdue(invoice, today)).length;
  return (
    <AmountHero
      label="Amount due"
      figure={figure}
      caption={`${formatCount(unpaidInvoices.length, 'unpaid invoice')} · ${overdueCount > 0 ? `${overdueCount} overdue` : 'includes VAT'}`}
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
  const today = useToday();
  const hasInvoices = Boolean(invoices.data?.length);
  return (
    <Screen header={<TabHeader title="Invoices" />}>
      <LiveList
        list={invoices}
        skeleton="rows"
        header={
          hasInvoices && unpaidInvoices && <AmountDueHero unpaidInvoices={unpaidInvoices} today={today} />
        }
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
            description={`${formatInvoiceReference(invoice)}\n${formatDocumentSummary(invoice)}`}
            amountPence={invoice.totalPence}
            badge={getInvoiceBadge(invoice, today)}
            onPress={() => openInvoice(invoice)}
          />
        )}
      />
    </Screen>
  );
}
