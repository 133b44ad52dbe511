import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, TONES, type Tone } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { color, tintClass, borderClass } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-full border px-2.5 py-1',
        tintClass,
        borderClass,
      )}
    >
      {icon && <Icon icon={icon} size={13} color={color} />}
      <AppText
        variant="badge"
        color={color}
        className="shrink"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}
