import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SpringPressable } from './SpringPressable';

interface ChoiceCardProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** Positions the card in its parent. */
  className?: string;
}

export function ChoiceCard({
  title,
  description,
  icon,
  isSelected,
  onPress,
  role = 'radio',
  className,
}: ChoiceCardProps) {
  return (
    <SpringPressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      pressedScale={0.98}
      containerClassName={className}
      className={clsx(
        'min-h-control flex-row items-center gap-2.5 rounded-input border px-3 py-3',
        isSelected ? 'border-brandText bg-brandTint' : 'border-border bg-surface',
      )}
    >
      {icon && <Icon icon={icon} size={22} color={isSelected ? 'brandText' : 'textPrimary'} />}
      <View className="flex-1">
        <AppText variant="button">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {isSelected && <Icon icon={CircleCheck} color="brandText" />}
    </SpringPressable>
  );
}
