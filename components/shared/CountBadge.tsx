import { View } from 'react-native';

import { MAX_BADGE_COUNT } from '../../domain/core/limits';
import { MAX_COMPACT_FONT_SCALE } from '../../lib/theme';
import { AppText } from './AppText';

export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** Renders nothing for 0. The parent's label must include the count. */
export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className="min-h-5 min-w-5 items-center justify-center rounded-full border-2 border-surface bg-brandFill px-1"
    >
      <AppText variant="badge" color="onFill" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}
