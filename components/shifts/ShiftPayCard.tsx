import { formatHours } from '../../domain/format-text';
import type { Shift } from '../../domain/models/shift';
import { formatPence } from '../../domain/money';
import { calculateCharges } from '../../domain/pay';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { ReceiptRow } from '../shared/ReceiptRow';
import { getShiftPay } from './shift-status';

/** What the chef earns, or what the client is charged, which adds VAT. */
export function ShiftPayCard({ shift, audience }: { shift: Shift; audience: 'chef' | 'client' }) {
  const pay = getShiftPay(shift);
  if (!pay) return null;
  const { grossPence, holidayPayPence, vatPence, totalPence } = calculateCharges(pay.grossPence);
  const subject = audience === 'chef' ? 'pay' : 'cost';
  return (
    <Card label={pay.isEstimate ? `Estimated ${subject}` : `Hours and ${subject}`}>
      <ReceiptRow label="Paid hours" value={formatHours(pay.hours)} />
      <ReceiptRow label={`Gross pay at ${formatPence(shift.ratePence)}`} value={formatPence(grossPence)} />
      <ReceiptRow label="Holiday pay (12.07%)" value={formatPence(holidayPayPence)} />
      {audience === 'client' && <ReceiptRow label="VAT (20%)" value={formatPence(vatPence)} />}
      <Divider />
      {audience === 'client' ? (
        <ReceiptRow isTotal label="Total with VAT" value={formatPence(totalPence)} />
      ) : (
        <ReceiptRow isTotal label="Total before tax" value={formatPence(grossPence + holidayPayPence)} />
      )}
    </Card>
  );
}
