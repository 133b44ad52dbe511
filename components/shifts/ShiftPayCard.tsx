import { formatPence } from '../../domain/core/money';
import { formatHours } from '../../domain/core/text/format-text';
import { calculateStatementAmounts } from '../../domain/pay/pay-documents';
import { getShiftPay } from '../../domain/shifts/payable-period';
import type { Shift } from '../../domain/shifts/shift';
import { ShiftCostBreakdown, StatementBreakdown } from '../pay/Breakdown';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/layout/Card';
import { Divider } from '../shared/layout/Divider';
import { ReceiptRow } from '../shared/layout/ReceiptRow';

/** What the chef earns, or what the client is charged, which adds the fee and VAT. */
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
        <ShiftCostBreakdown bookingId={shift.bookingId} pay={pay} />
      )}
    </Card>
  );
}
