import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { TONES, type Tone } from '../../lib/theme';
import { Icon } from './Icon';

export function IconTile({
  icon,
  tone = 'neutral',
  isLarge = false,
}: {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}) {
  const { color, tintClass } = TONES[tone];
  return (
    <View
      className={clsx(
        'items-center justify-center',
        isLarge ? 'h-12 w-12 rounded-input' : 'h-10 w-10 rounded-tile',
        tintClass,
      )}
    >
      <Icon icon={icon} size={isLarge ? 24 : 20} color={color} />
    </View>
  );
}
