import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { formatPence } from '../../domain/core/money';
import { HOLIDAY_PAY_LABEL, listChargeRows } from '../../domain/pay/format-pay';
import { calculateCharges, type ChargeableWages, type Charges } from '../../domain/pay/pay';
import { useBookingFee } from '../../hooks/pay/use-agency-terms';
import { useColors } from '../../lib/theme';
import { ReceiptRow } from '../shared/layout/ReceiptRow';

/** The divider is SVG, because iOS does not draw a dashed border on one side of a view. */
function TotalRow({ label, totalPence }: { label: string; totalPence: number }) {
  const colors = useColors();
  return (
    <View className="gap-3 pt-1">
      <Svg aria-hidden width="100%" height={1}>
        <Line x1={0} y1={0.5} x2="100%" y2={0.5} stroke={colors.border} strokeDasharray="4 3" />
      </Svg>
      <ReceiptRow label={label} value={formatPence(totalPence)} isTotal />
    </View>
  );
}

export function StatementBreakdown({ amounts }: { amounts: Omit<Charges, 'vatPence'> }) {
  const isReduction = amounts.holidayPayPence < 0;
  return (
    <View className="gap-2">
      <ReceiptRow label="Gross pay" value={formatPence(amounts.grossPence)} />
      <ReceiptRow
        label={HOLIDAY_PAY_LABEL}
        value={`${isReduction ? '' : '+ '}${formatPence(amounts.holidayPayPence)}`}
        color={isReduction ? undefined : 'successText'}
      />
      <TotalRow label="Total before tax" totalPence={amounts.totalPence} />
    </View>
  );
}

/** `lines` supplies the percentage in the fee's label. */
export function InvoiceBreakdown({ amounts, lines }: { amounts: Charges; lines?: ChargeableWages[] }) {
  return (
    <View className="gap-2">
      {listChargeRows(amounts, lines).map((row) => (
        <ReceiptRow key={row.label} {...row} />
      ))}
      <TotalRow label="Total with VAT" totalPence={amounts.totalPence} />
    </View>
  );
}

/** What a client is charged for one shift, with its booking's fee. Not for a chef's screens. */
export function ShiftCostBreakdown({ bookingId, pay }: { bookingId: string; pay: { grossPence: number } }) {
  const feeBasisPoints = useBookingFee(bookingId);
  if (feeBasisPoints === undefined) return <ReceiptRow label="Wages" value={formatPence(pay.grossPence)} />;
  const lines = [{ grossPence: pay.grossPence, feeBasisPoints }];
  return <InvoiceBreakdown amounts={calculateCharges(lines)} lines={lines} />;
}
