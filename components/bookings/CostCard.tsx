import type { BookingCost } from '../../domain/bookings/booking-cost';
import { formatCount } from '../../domain/core/format-text';
import { formatPence } from '../../domain/core/money';
import { formatFeeLabel } from '../../domain/pay/format-pay';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/layout/Card';
import { Divider } from '../shared/layout/Divider';
import { ReceiptRow } from '../shared/layout/ReceiptRow';

export function CostRows({ cost }: { cost: BookingCost }) {
  return (
    <>
      <ReceiptRow
        label={`${formatCount(cost.chefCount, 'chef')} × ${formatCount(cost.hoursPerChef, 'hour')}`}
        value={formatPence(cost.grossPence)}
      />
      <ReceiptRow label="Holiday pay (12.07%)" value={formatPence(cost.holidayPayPence)} />
      {cost.feeBasisPoints > 0 && (
        <ReceiptRow label={formatFeeLabel([cost.feeBasisPoints])} value={formatPence(cost.feePence)} />
      )}
      <ReceiptRow label="VAT (20%)" value={formatPence(cost.vatPence)} />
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
