import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useColors, type ColorName } from '../../lib/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'textPrimary', isFilled = false }: IconProps) {
  const colorValue = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} />
    </View>
  );
}
