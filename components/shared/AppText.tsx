import { Text, type TextProps } from 'react-native';

import { getMaxFontScale, TEXT_STYLES, useColors, type ColorName } from '../../lib/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  maxFontSizeMultiplier = getMaxFontScale(variant),
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
