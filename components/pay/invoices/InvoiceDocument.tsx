import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  formatDocumentSummary,
  formatFullDate,
  formatFullDateAt,
  listTransferRows,
} from '../../../domain/pay/format-pay';
import {
  formatInvoiceNumber,
  isInvoiceOverdue,
  type Invoice,
  type PaymentMethod,
} from '../../../domain/pay/invoice';
import { formatWeek } from '../../../domain/pay/pay-weeks';
import { useToday } from '../../../hooks/core/use-now';
import { useShareInvoice } from '../../../hooks/pay/use-share-pdf';
import { Badge } from '../../shared/Badge';
import { RowLabel } from '../../shared/controls/RowLabel';
import { Card } from '../../shared/layout/Card';
import { Divider } from '../../shared/layout/Divider';
import { ReceiptRow } from '../../shared/layout/ReceiptRow';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { Notice } from '../../shared/states/Notice';
import { InvoiceBreakdown } from '../Breakdown';
import { getInvoiceBadge } from '../pay-badges';
import { PayLines } from '../PayLines';
import { SharePdfButton } from '../SharePdfButton';
import { TransferDetails } from './TransferDetails';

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
  const { supplier, customer, lines, dueDate } = invoice;
  const today = useToday();
  const shareMutation = useShareInvoice(invoice);
  const isUnpaid = invoice.status !== 'paid';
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
        {isUnpaid && invoice.emailRejectedAt !== undefined && (
          <Notice
            tone="warning"
            icon={MailX}
            title="The invoice email wasn’t delivered"
            description="The billing email address was refused, so it needs checking. Share the PDF instead."
          />
        )}
        <Card>
          <View className="flex-row items-center gap-3">
            <RowLabel
              title={formatWeek(invoice.weekStart)}
              description={formatDocumentSummary(invoice)}
              titleVariant="subheading"
            />
            <Badge {...getInvoiceBadge(invoice, today)} />
          </View>
          <Divider />
          <InvoiceBreakdown amounts={invoice} lines={lines} />
          {isUnpaid && dueDate && (
            <ReceiptRow
              label="Due by"
              value={formatFullDate(dueDate)}
              color={isInvoiceOverdue(invoice, today) ? 'dangerText' : undefined}
            />
          )}
        </Card>
        <SharePdfButton share={shareMutation} />
        {isUnpaid && invoice.transferAccount && (
          <Card label="Pay by bank transfer">
            <TransferDetails rows={listTransferRows(invoice)} />
          </Card>
        )}
        <PartyCard label="Billed to" name={customer.name} details={customer.address} />
        <Card label="Shifts">
          <PayLines lines={lines} onOpenShift={onOpenShift} />
        </Card>
        <PartyCard
          label="From"
          name={supplier.name}
          details={`${supplier.address}\nVAT number ${supplier.vatNumber}`}
        />
      </ScrollContent>
    </Screen>
  );
}
