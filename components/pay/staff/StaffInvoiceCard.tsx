import { router } from 'expo-router';

import { formatFullDate } from '../../../domain/pay/format-pay';
import { formatInvoiceNumber, type Invoice } from '../../../domain/pay/invoice';
import { AmountCard } from '../AmountCard';
import { getInvoiceBadge } from '../pay-badges';

export function StaffInvoiceCard({ invoice, today }: { invoice: Invoice; today: string }) {
  const { id, status, customer, dueDate, issueDate, emailRejectedAt } = invoice;
  const isUnpaid = status !== 'paid';
  const descriptionLines = [
    formatInvoiceNumber(invoice),
    isUnpaid && dueDate ? `Due ${formatFullDate(dueDate)}` : formatFullDate(issueDate),
    ...(isUnpaid && emailRejectedAt !== undefined ? ['Email not delivered'] : []),
  ];
  return (
    <AmountCard
      title={customer.name}
      description={descriptionLines.join('\n')}
      amountPence={invoice.totalPence}
      badge={getInvoiceBadge(invoice, today)}
      onPress={() => router.navigate(`/staff/invoice/${id}`)}
    />
  );
}
