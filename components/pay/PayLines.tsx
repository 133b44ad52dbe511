import PencilLine from 'lucide-react-native/icons/pencil-line';
import { View } from 'react-native';

import { LEVEL_LABELS } from '../../domain/core/levels';
import { formatPence } from '../../domain/core/money';
import { formatDate } from '../../domain/core/text/format-dates';
import { formatLineQuantity } from '../../domain/pay/format-pay';
import type { InvoiceLine } from '../../domain/pay/invoice';
import type { PayLine } from '../../domain/pay/pay-statement';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { RowLabel } from '../shared/controls/RowLabel';
import { SpringPressable } from '../shared/controls/SpringPressable';
import { ExpandableRows } from './ExpandableRows';

function PayLineRow({ line, onPress }: { line: PayLine | InvoiceLine; onPress: () => void }) {
  const level = LEVEL_LABELS[line.level];
  const isInvoiceLine = 'chefName' in line;
  return (
    <SpringPressable onPress={onPress} pressedScale={0.98} className="gap-0.5">
      {line.adjustment && (
        <View className="flex-row pb-1">
          <Badge label="Correction" tone="info" icon={PencilLine} />
        </View>
      )}
      <View className="flex-row gap-3">
        <RowLabel title={isInvoiceLine ? line.chefName : line.venueName} />
        <AppText variant="button">{formatPence(line.grossPence)}</AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {isInvoiceLine ? `${level} · ${line.venueName}` : level}
      </AppText>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="caption" color="textSecondary">
          {formatDate(line.date, 'EEE d MMM yyyy')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatLineQuantity(line)}
        </AppText>
      </View>
      {line.adjustment && <AppText variant="caption">{line.adjustment.reason}</AppText>}
    </SpringPressable>
  );
}

/** The lines of a statement, an invoice or an Earnings figure. */
export function PayLines({
  lines,
  onOpenShift,
}: {
  lines: PayLine[];
  onOpenShift: (shiftId: string) => void;
}) {
  return (
    <ExpandableRows
      items={lines}
      renderRow={(line) => <PayLineRow line={line} onPress={() => onOpenShift(line.shiftId)} />}
    />
  );
}
