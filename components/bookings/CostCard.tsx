import type { BookingCost } from '../../domain/bookings/booking-cost';
import { formatPence } from '../../domain/core/money';
import { formatCount } from '../../domain/core/text/format-text';
import { formatFeeLabel, HOLIDAY_PAY_LABEL, VAT_LABEL } from '../../domain/pay/format-pay';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/layout/Card';
import { Divider } from '../shared/layout/Divider';
import { ReceiptRow } from '../shared/layout/ReceiptRow';

/** Returns `2 chefs × 24 hours`, or `2 chefs × 24 hours, less 8 cancelled`. */
function formatCostHours({ chefCount, hoursPerChef, cancelledHours }: BookingCost): string {
  const hoursText = `${formatCount(chefCount, 'chef')} × ${formatCount(hoursPerChef, 'hour')}`;
  return cancelledHours > 0 ? `${hoursText}, less ${cancelledHours} cancelled` : hoursText;
}

export function CostRows({ cost }: { cost: BookingCost }) {
  return (
    <>
      <ReceiptRow label={formatCostHours(cost)} value={formatPence(cost.grossPence)} />
      <ReceiptRow label={HOLIDAY_PAY_LABEL} value={formatPence(cost.holidayPayPence)} />
      {cost.feeBasisPoints > 0 && (
        <ReceiptRow label={formatFeeLabel([cost.feeBasisPoints])} value={formatPence(cost.feePence)} />
      )}
      <ReceiptRow label={VAT_LABEL} value={formatPence(cost.vatPence)} />
      <Divider />
      <ReceiptRow label="Total with VAT" value={formatPence(cost.totalPence)} isTotal />
      <AppText variant="caption" color="textMuted">
        You’re invoiced weekly, for the hours worked and approved.
      </AppText>
    </>
  );
}

export function CostCard({ cost }: { cost: BookingCost }) {
  return (
    <Card label="Estimated cost">
      <CostRows cost={cost} />
    </Card>
  );
}
