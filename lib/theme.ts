import { useColorScheme, type TextStyle } from 'react-native';

import palette from '../domain/colors.json';

const LIGHT_COLORS = { ...palette.light, ...palette.fills };
const DARK_COLORS = { ...palette.dark, ...palette.fills };

export type ColorName = keyof typeof LIGHT_COLORS;
export type Tone = 'brand' | 'accent' | 'success' | 'warning' | 'info' | 'danger' | 'neutral';

/** Returns colour values for props that take no class name. */
export function useColors(): Record<ColorName, string> {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

export const TONES: Record<Tone, { color: ColorName; tintClass: string; borderClass: string }> = {
  brand: { color: 'brandText', tintClass: 'bg-brandTint', borderClass: 'border-brandBorder' },
  accent: { color: 'accentText', tintClass: 'bg-accentTint', borderClass: 'border-accentBorder' },
  success: { color: 'successText', tintClass: 'bg-successTint', borderClass: 'border-successBorder' },
  warning: { color: 'warningText', tintClass: 'bg-warningTint', borderClass: 'border-warningBorder' },
  info: { color: 'infoText', tintClass: 'bg-infoTint', borderClass: 'border-infoBorder' },
  danger: { color: 'dangerText', tintClass: 'bg-dangerTint', borderClass: 'border-dangerBorder' },
  neutral: { color: 'textSecondary', tintClass: 'bg-surfaceSunken', borderClass: 'border-border' },
};

const { fills } = palette;

export const GRADIENTS = {
  brand: [fills.brandGradientStart, fills.brandGradientEnd],
  accent: [fills.accentGradientStart, fills.accentGradientEnd],
  success: [fills.successGradientStart, fills.successGradientEnd],
} as const;

/** `SHADOWS` are style objects, because NativeWind remounts a view whose shadow class changes. */
export const SHADOWS = {
  card: { boxShadow: `0 1px 3px ${fills.cardShadow}` },
  floating: { boxShadow: `0 8px 20px ${fills.floatingShadow}` },
  brand: { boxShadow: `0 4px 10px ${fills.brandShadow}` },
};

export const SPRING_CONFIG = { damping: 20, stiffness: 320, mass: 0.6 };

/** The margin below a focused input that keeps its hint or error visible, in points. */
export const INPUT_CLEARANCE = 44;

const MEDIUM = 'PlusJakartaSans_500Medium';
const BOLD = 'PlusJakartaSans_700Bold';
const EXTRA_BOLD = 'PlusJakartaSans_800ExtraBold';

/** Each weight is its own font family, so no style sets `fontWeight`. */
export const TEXT_STYLES = {
  figure: { fontFamily: EXTRA_BOLD, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  display: { fontFamily: EXTRA_BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: EXTRA_BOLD, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  subheading: { fontFamily: BOLD, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: BOLD, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: BOLD, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: BOLD, fontSize: 12, lineHeight: 16, letterSpacing: 0.3, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

/** The limit for a label that cannot wrap or must share one row, such as a tab's. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** Returns a style's `maxFontSizeMultiplier`. iOS scales text up to 357%, which would truncate a heading. */
export function getMaxFontScale(variant: keyof typeof TEXT_STYLES): number {
  return TEXT_STYLES[variant].fontSize >= TEXT_STYLES.heading.fontSize ? 1.5 : 2;
}
