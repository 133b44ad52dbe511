import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator } from 'react-native';

import { useIsOnline } from '../../../hooks/core/use-connectivity';
import { MAX_COMPACT_FONT_SCALE, SHADOWS, useColors, type ColorName } from '../../../lib/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { GradientFill } from '../layout/GradientFill';
import { SpringPressable } from './SpringPressable';

const VARIANTS = {
  primary: { className: 'bg-brandFill', color: 'onFill' },
  secondary: { className: 'border border-border bg-surface', color: 'textPrimary' },
  tinted: { className: 'border border-brandBorder bg-brandTint', color: 'brandText' },
  text: { className: '', color: 'brandText' },
  danger: { className: 'bg-dangerFill', color: 'onFill' },
  onBrandHero: { className: 'bg-onFill', color: 'brandFillPressed' },
  onSuccessHero: { className: 'bg-onFill', color: 'successFill' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** 44 high instead of 52, for actions inside a card. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Marks an action that needs the server: offline, the button is disabled and shows this text. */
  offlineLabel?: string;
  /** Distinguishes buttons that share a label in a list, for example `Hire Tomasz K.`. */
  accessibilityLabel?: string;
  /** Positions the button in its parent. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  offlineLabel,
  accessibilityLabel,
  className,
}: ButtonProps) {
  const colors = useColors();
  const isBlockedOffline = !useIsOnline() && offlineLabel !== undefined;
  const isUnavailable = isDisabled || isBlockedOffline;
  const hasGradient = variant === 'primary' && !isUnavailable;
  const isInlineLink = variant === 'text' && isCompact;
  const color = isUnavailable ? 'disabledText' : VARIANTS[variant].color;
  const visibleIcon = isBlockedOffline ? WifiOff : icon;
  return (
    <SpringPressable
      onPress={onPress}
      disabled={isUnavailable || isLoading}
      aria-busy={isLoading}
      aria-label={isBlockedOffline ? offlineLabel : (accessibilityLabel ?? label)}
      containerClassName={className}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full px-4 py-2',
        isCompact ? 'min-h-11' : 'min-h-control',
        isUnavailable && variant !== 'text' ? 'bg-disabledFill' : VARIANTS[variant].className,
      )}
      style={hasGradient ? SHADOWS.brand : undefined}
    >
      {hasGradient && <GradientFill borderRadius={999} />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && visibleIcon && <Icon icon={visibleIcon} size={18} color={color} />}
      <AppText
        variant="button"
        color={color}
        className="shrink text-center"
        maxFontSizeMultiplier={isInlineLink ? MAX_COMPACT_FONT_SCALE : undefined}
      >
        {isBlockedOffline ? offlineLabel : label}
      </AppText>
      {trailingIcon && !isLoading && !isBlockedOffline && (
        <Icon icon={trailingIcon} size={18} color={color} />
      )}
    </SpringPressable>
  );
}
