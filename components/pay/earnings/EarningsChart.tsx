import { clsx } from 'clsx';
import { View } from 'react-native';

import { formatPence } from '../../../domain/core/money';
import { formatDate } from '../../../domain/core/text/format-dates';
import { NO_BREAK_SPACE } from '../../../domain/core/text/format-text';
import { sumBy } from '../../../domain/pay/pay';
import { formatWeek, type WeeklyEarnings } from '../../../domain/pay/pay-weeks';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { AppText } from '../../shared/AppText';
import { Card } from '../../shared/layout/Card';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;

export function EarningsChart({ weeks }: { weeks: WeeklyEarnings[] }) {
  const highestPence = Math.max(1, ...weeks.map((week) => week.totalPence));
  // A narrow screen has room for the date of every second week, counted back from the last.
  const labelStep = useIsNarrowScreen() ? 2 : 1;
  const hasLabel = (index: number) => (weeks.length - 1 - index) % labelStep === 0;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <AppText variant="subheading" role="heading" className="flex-1">
          Last {weeks.length} weeks
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatPence(sumBy(weeks, (week) => week.totalPence))}
        </AppText>
      </View>
      <View className="-mx-1 flex-row">
        {weeks.map(({ weekStart, totalPence }, index) => (
          <View
            key={weekStart}
            accessible
            role="img"
            aria-label={`${formatWeek(weekStart)}: ${formatPence(totalPence)}`}
            className="flex-1 justify-end gap-1"
          >
            <View
              className={clsx(
                'mx-1 rounded-lg',
                index === weeks.length - 1 ? 'bg-brandFill' : 'bg-brandBorder',
              )}
              style={{ height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * totalPence) / highestPence) }}
            />
            <AppText
              variant="caption"
              color="textMuted"
              className="-mx-3 text-center"
              maxFontSizeMultiplier={1.2}
            >
              {hasLabel(index) ? formatDate(weekStart, 'd/M') : NO_BREAK_SPACE}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
