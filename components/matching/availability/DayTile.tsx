import { clsx } from 'clsx';

import { MAX_COMPACT_FONT_SCALE, type ColorName } from '../../../lib/theme';
import { AppText } from '../../shared/AppText';
import { SpringPressable } from '../../shared/controls/SpringPressable';

export const DAY_STYLES = {
  working: { className: 'border-brandBorder bg-brandTint', color: 'brandText' },
  booked: { className: 'border-successBorder bg-successTint', color: 'successText' },
  off: { className: 'border-surfaceSunken bg-surfaceSunken', color: 'textMuted' },
  free: { className: 'border-surface bg-surface', color: 'textPrimary' },
  past: { className: 'border-surface bg-surface', color: 'borderControl' },
} satisfies Record<string, { className: string; color: ColorName }>;

export const STRIKE_THROUGH = { textDecorationLine: 'line-through' } as const;

interface DayTileProps {
  label: string;
  accessibilityLabel: string;
  variant: keyof typeof DAY_STYLES;
  textVariant: 'captionStrong' | 'button';
  isOff: boolean;
  onPress: () => void;
}

/** One of a row's seven days, checked when the chef can work. The gaps are part of its touch target. */
export function DayTile({ label, accessibilityLabel, variant, textVariant, isOff, onPress }: DayTileProps) {
  const { className, color } = DAY_STYLES[variant];
  return (
    <SpringPressable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={!isOff}
      disabled={variant === 'past'}
      onPress={onPress}
      containerClassName="flex-1 p-0.5"
      className={clsx('min-h-11 items-center justify-center rounded-tile border', className)}
    >
      <AppText
        variant={textVariant}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={isOff && variant !== 'past' && STRIKE_THROUGH}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}
