import { formatHours } from '../../domain/format-text';
import type { Shift } from '../../domain/models/shift';
import { formatPence } from '../../domain/money';
import { calculateInvoiceAmounts, calculateStatementAmounts } from '../../domain/pay-documents';
import { InvoiceBreakdown, StatementBreakdown } from '../pay/Breakdown';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { ReceiptRow } from '../shared/ReceiptRow';
import { getShiftPay } from './shift-status';

/** What the chef earns, or what the client is charged, which adds VAT. */
export function ShiftPayCard({ shift, audience }: { shift: Shift; audience: 'chef' | 'client' }) {
  const pay = getShiftPay(shift);
  if (!pay) return null;
  const subject = audience === 'chef' ? 'pay' : 'cost';
  return (
    <Card label={pay.isEstimate ? `Estimated ${subject}` : `Hours and ${subject}`}>
      <ReceiptRow label={`Hours at ${formatPence(shift.ratePence)}`} value={formatHours(pay.hours)} />
      <AppText variant="caption" color="textMuted" className="-mt-2">
        After the break, to the nearest 15 minutes
      </AppText>
      <Divider />
      {audience === 'chef' ? (
        <StatementBreakdown amounts={calculateStatementAmounts([pay])} />
      ) : (
        <InvoiceBreakdown amounts={calculateInvoiceAmounts([pay])} />
      )}
    </Card>
  );
}
