import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatPence } from '../../domain/core/money';
import { formatHours } from '../../domain/core/text/format-text';
import { formatShiftTimes } from '../../domain/shifts/format-shift';
import { getShiftPay } from '../../domain/shifts/payable-period';
import type { Shift } from '../../domain/shifts/shift';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { AppText } from '../shared/AppText';
import { RowLabel } from '../shared/controls/RowLabel';

/** Returns `07:00–11:02 · 4.00 h`. */
export function formatShiftHours(shift: Shift): string {
  const times = formatShiftTimes(shift);
  const pay = getShiftPay(shift);
  return pay && !pay.isEstimate ? `${times} · ${formatHours(pay.hours)}` : times;
}

interface ShiftSummaryRowProps {
  shift: Shift;
  /** Omitted on a narrow screen, where the title needs the width. */
  leading: ReactNode;
  title: string;
  description: string;
}

/** The first row of a shift's card, ending with its gross pay. */
export function ShiftSummaryRow({ shift, leading, title, description }: ShiftSummaryRowProps) {
  const isNarrowScreen = useIsNarrowScreen();
  const pay = getShiftPay(shift);
  return (
    <View className="flex-row items-center gap-3">
      {!isNarrowScreen && leading}
      <RowLabel title={title} titleVariant="subheading" description={description} />
      {pay && (
        <View className="items-end">
          <AppText variant="heading">{formatPence(pay.grossPence)}</AppText>
          <AppText variant="caption" color="textMuted">
            gross
          </AppText>
        </View>
      )}
    </View>
  );
}
