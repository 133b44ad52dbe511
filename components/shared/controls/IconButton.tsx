import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { TONES, type Tone } from '../../../lib/theme';
import { CountBadge } from '../CountBadge';
import { Icon } from '../Icon';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: Tone;
  isDisabled?: boolean;
  /** For a button that steps a value, so that both taps of a double tap count. */
  isRepeatable?: boolean;
  /** Shown over the icon when above 0. Include it in `label` too. */
  count?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  isDisabled = false,
  isRepeatable = false,
  count = 0,
}: IconButtonProps) {
  const color = tone ? TONES[tone].color : 'textPrimary';
  return (
    <SpringPressable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      containerClassName="h-11 w-11"
      className={clsx('items-center justify-center rounded-full', TONES[tone ?? 'neutral'].tintClass)}
    >
      <Icon icon={icon} color={isDisabled ? 'borderControl' : color} />
      <View className="absolute -right-1 -top-1">
        <CountBadge count={count} />
      </View>
    </SpringPressable>
  );
}
