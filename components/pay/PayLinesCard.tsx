import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { formatDate } from '../../domain/core/format-dates';
import { formatPence } from '../../domain/core/money';
import { formatLineQuantity } from '../../domain/pay/format-pay';
import type { PayLine } from '../../domain/pay/pay-statement';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/controls/Button';
import { RowLabel } from '../shared/controls/RowLabel';
import { SpringPressable } from '../shared/controls/SpringPressable';
import { Card } from '../shared/layout/Card';
import { Divider } from '../shared/layout/Divider';

const PAGE_SIZE = 25;

interface LineText {
  title: string;
  description: string;
}

interface PayLinesCardProps<Line> {
  lines: Line[];
  describeLine: (line: Line) => LineText;
  onOpenShift: (shiftId: string) => void;
}

function PayLineRow({ line, text, onPress }: { line: PayLine; text: LineText; onPress: () => void }) {
  return (
    <SpringPressable onPress={onPress} pressedScale={0.98} className="gap-0.5">
      <View className="flex-row gap-3">
        <RowLabel title={text.title} />
        <AppText variant="button">{formatPence(line.grossPence)}</AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {text.description}
      </AppText>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="caption" color="textSecondary">
          {formatDate(line.date, 'EEE d MMM yyyy')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatLineQuantity(line)}
        </AppText>
      </View>
    </SpringPressable>
  );
}

/** The shifts of a statement or an invoice, a page at a time. */
export function PayLinesCard<Line extends PayLine>({
  lines,
  describeLine,
  onOpenShift,
}: PayLinesCardProps<Line>) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Card label="Shifts">
      {lines.slice(0, visibleCount).map((line, index) => (
        <Fragment key={line.shiftId}>
          {index > 0 && <Divider />}
          <PayLineRow line={line} text={describeLine(line)} onPress={() => onOpenShift(line.shiftId)} />
        </Fragment>
      ))}
      {lines.length > visibleCount && (
        <Button
          label={`Show more (${lines.length - visibleCount} left)`}
          variant="secondary"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
