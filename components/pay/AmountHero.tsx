import type { ReactNode } from 'react';

import { AppText } from '../shared/AppText';
import type { GradientName } from '../shared/layout/GradientFill';
import { HeroCard } from '../shared/layout/HeroCard';

interface AmountHeroProps {
  label: string;
  figure: string;
  caption: string;
  gradient?: GradientName;
  children?: ReactNode;
}

export function AmountHero({ label, figure, caption, gradient, children }: AmountHeroProps) {
  return (
    <HeroCard gradient={gradient}>
      <AppText variant="label" color="onFill">
        {label}
      </AppText>
      <AppText variant="figure" color="onFill">
        {figure}
      </AppText>
      <AppText variant="caption" color="onFill">
        {caption}
      </AppText>
      {children}
    </HeroCard>
  );
}
