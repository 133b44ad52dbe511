import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientFill, type GradientName } from './GradientFill';

/** The gradient and its two circles. The parent clips them with `overflow-hidden`. */
export function HeroBackdrop({ gradient }: { gradient?: GradientName }) {
  return (
    <>
      <GradientFill gradient={gradient} />
      <View className="absolute -right-10 -top-12 h-36 w-36 rounded-full bg-onFillShade" />
      <View className="absolute -bottom-20 -left-10 h-24 w-24 rounded-full bg-onFillShade" />
    </>
  );
}

/** A gradient card for a screen's main figure. Its text uses the `onFill` colour. */
export function HeroCard({ gradient, children }: { gradient?: GradientName; children: ReactNode }) {
  return (
    <View className="gap-1 overflow-hidden rounded-hero bg-brandFill p-5">
      <HeroBackdrop gradient={gradient} />
      {children}
    </View>
  );
}
