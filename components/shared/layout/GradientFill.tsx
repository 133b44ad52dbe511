import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { GRADIENTS } from '../../../lib/theme';

export type GradientName = keyof typeof GRADIENTS;

/** Paints a diagonal gradient behind its parent's content. */
export function GradientFill({
  gradient = 'brand',
  borderRadius,
}: {
  gradient?: GradientName;
  borderRadius?: number;
}) {
  return (
    <LinearGradient
      colors={GRADIENTS[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
