import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SpringPressable } from './SpringPressable';

interface ChipProps {
  /** Empty for a chip that shows only its `icon`, which then needs `accessibilityLabel`. */
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` and `checkbox` announce `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
  /** Grows to fill its row or cell, and includes the gap to its neighbours in its touch target. */
  isStretched?: boolean;
  /** The pill itself is 44 high, so its row needs a gap in both directions. */
  isLarge?: boolean;
}

/** A 36-high pill inside a 44-high touch target, so wrapped rows need only a horizontal gap. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  trailingIcon,
  accessibilityLabel,
  isStretched = false,
  isLarge = false,
}: ChipProps) {
  const color = isSelected ? 'brandText' : 'textPrimary';
  return (
    <SpringPressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      containerClassName={clsx('max-w-full', !isLarge && 'py-1', isStretched && 'grow px-0.5')}
      className={clsx(
        'flex-row items-center justify-center gap-1.5 rounded-full border',
        isLarge ? 'min-h-11' : 'min-h-9',
        isStretched ? 'px-0.5' : 'min-w-11 px-2.5',
        isSelected ? 'border-brandBorder bg-brandTint' : 'border-border bg-surface',
      )}
    >
      {icon && <Icon icon={icon} size={15} color={color} />}
      {label !== '' && (
        <AppText variant="captionStrong" color={color} className="shrink">
          {label}
        </AppText>
      )}
      {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
    </SpringPressable>
  );
}
