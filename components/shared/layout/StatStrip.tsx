import { clsx } from 'clsx';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, type ColorName } from '../../../lib/theme';
import { AppText } from '../AppText';
import { Card } from './Card';

/** A card of two or three figures side by side. */
export function StatStrip({ stats }: { stats: { label: string; value: string; color?: ColorName }[] }) {
  return (
    <Card isFlush>
      <View className="flex-row py-3">
        {stats.map(({ label, value, color }, index) => (
          <View
            key={label}
            accessible
            className={clsx('flex-1 items-center gap-0.5 border-border px-1', index > 0 && 'border-l')}
          >
            <AppText variant="title" color={color} className="text-center">
              {value}
            </AppText>
            <AppText
              variant="caption"
              color="textMuted"
              className="text-center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
