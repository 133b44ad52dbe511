import { formatCount } from '../../domain/format-text';
import { formatPence } from '../../domain/money';
import type { BookingCost } from '../../domain/booking-cost';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { ReceiptRow } from '../shared/ReceiptRow';

export function CostCard({ cost }: { cost: BookingCost }) {
  return (
    <Card label="Estimated cost">
      <ReceiptRow
        label={`${formatCount(cost.chefCount, 'chef')} × ${formatCount(cost.hoursPerChef, 'hour')}`}
        value={formatPence(cost.grossPence)}
      />
      <ReceiptRow label="Holiday pay (12.07%)" value={formatPence(cost.holidayPayPence)} />
      <ReceiptRow label="VAT (20%)" value={formatPence(cost.vatPence)} />
      <Divider />
      <ReceiptRow label="Total with VAT" value={formatPence(cost.totalPence)} isTotal />
      <AppText variant="caption" color="textMuted">
        You’re invoiced weekly, for the hours worked and approved.
      </AppText>
    </Card>
  );
}
