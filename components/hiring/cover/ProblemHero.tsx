import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../../lib/theme';
import { AppText } from '../../shared/AppText';
import { Icon } from '../../shared/Icon';
import { HeroCard } from '../../shared/layout/HeroCard';

interface ProblemHeroProps {
  label: string;
  title: string;
  description: string;
  /** The action that resolves the problem. */
  children: ReactNode;
}

export function ProblemHero({ label, title, description, children }: ProblemHeroProps) {
  return (
    <HeroCard gradient="accent">
      <View className="mb-2 max-w-full flex-row items-center gap-1.5 self-start rounded-full bg-onFillShade px-2.5 py-1">
        <Icon icon={TriangleAlert} size={13} color="onFill" />
        <AppText
          variant="badge"
          color="onFill"
          className="shrink"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
      <AppText variant="title" color="onFill" role="heading">
        {title}
      </AppText>
      <AppText variant="caption" color="onFill" className="pb-2">
        {description}
      </AppText>
      {children}
    </HeroCard>
  );
}
