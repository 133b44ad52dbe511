import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { CountBadge } from '../CountBadge';
import { Icon } from '../Icon';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** Shown over the icon when above 0. Include it in `label` too. */
  count?: number;
}

export function IconButton({ icon, label, onPress, isDisabled = false, count = 0 }: IconButtonProps) {
  return (
    <SpringPressable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      containerClassName="h-11 w-11"
      className="items-center justify-center rounded-full bg-surfaceSunken"
    >
      <Icon icon={icon} color={isDisabled ? 'borderControl' : 'textPrimary'} />
      <View className="absolute -right-1 -top-1">
        <CountBadge count={count} />
      </View>
    </SpringPressable>
  );
}
