import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LEVEL_LABELS } from '../../../domain/core/levels';
import { formatFullDate, formatFullDateAt, formatWorkSummary } from '../../../domain/pay/format-pay';
import { formatInvoiceNumber, type Invoice, type PaymentMethod } from '../../../domain/pay/invoice';
import { formatWeek } from '../../../domain/pay/pay-weeks';
import { Badge } from '../../shared/Badge';
import { RowLabel } from '../../shared/controls/RowLabel';
import { Card } from '../../shared/layout/Card';
import { Divider } from '../../shared/layout/Divider';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { Notice } from '../../shared/states/Notice';
import { InvoiceBreakdown } from '../Breakdown';
import { INVOICE_BADGES } from '../pay-badges';
import { PayLinesCard } from '../PayLinesCard';

const PAYMENT_TITLES: Record<PaymentMethod, string> = {
  card: 'Paid by card',
  bank_transfer: 'Paid by bank transfer',
};

function PaymentNotice({ invoice }: { invoice: Invoice }) {
  const { paymentMethod, paymentRef, paidAt } = invoice;
  if (paymentMethod !== null && paidAt !== null) {
    return (
      <Notice
        tone="success"
        icon={CircleCheck}
        title={PAYMENT_TITLES[paymentMethod]}
        description={`${formatFullDateAt(paidAt)}\nReference ${paymentRef}`}
      />
    );
  }
  const reversal = invoice.reversals.at(-1);
  if (!reversal) return null;
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title="The payment was reversed"
      description={`${formatFullDateAt(reversal.reversedAt)}\n${reversal.reason}`}
    />
  );
}

function PartyCard({ label, name, details }: { label: string; name: string; details: string }) {
  return (
    <Card label={label}>
      <View className="-mt-1 flex-row">
        <RowLabel title={name} description={details} />
      </View>
    </Card>
  );
}

interface InvoiceDocumentProps {
  invoice: Invoice;
  footer: ReactNode;
  onOpenShift: (shiftId: string) => void;
}

/** The complete VAT invoice, as its client and staff see it. */
export function InvoiceDocument({ invoice, footer, onOpenShift }: InvoiceDocumentProps) {
  const { supplier, customer, lines } = invoice;
  return (
    <Screen
      header={
        <ScreenHeader
          title={`VAT invoice ${formatInvoiceNumber(invoice)}`}
          subtitle={`Issued ${formatFullDate(invoice.issueDate)}`}
        />
      }
      footer={footer}
    >
      <ScrollContent>
        <PaymentNotice invoice={invoice} />
        <Card>
          <View className="flex-row items-center gap-3">
            <RowLabel
              title={formatWeek(invoice.weekStart)}
              description={formatWorkSummary(lines.length, invoice.hours, invoice.isSupplementary)}
              titleVariant="subheading"
            />
            <Badge {...INVOICE_BADGES[invoice.status]} />
          </View>
          <Divider />
          <InvoiceBreakdown amounts={invoice} />
        </Card>
        <PartyCard label="Billed to" name={customer.name} details={customer.address} />
        <PayLinesCard
          lines={lines}
          describeLine={({ chefName, level, venueName }) => ({
            title: chefName,
            description: `${LEVEL_LABELS[level]} · ${venueName}`,
          })}
          onOpenShift={onOpenShift}
        />
        <PartyCard
          label="From"
          name={supplier.name}
          details={`${supplier.address}\nVAT number ${supplier.vatNumber}`}
        />
      </ScrollContent>
    </Screen>
  );
}
