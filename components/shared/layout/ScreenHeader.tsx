import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../../lib/theme';
import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces going back, for example to return to a form's previous step. */
  onBack?: () => void;
  action?: ReactNode;
  /** Shown below the title, such as a `SegmentedControl` or `ProgressSteps`. */
  children?: ReactNode;
}

/** A screen opened by a link or a push may have no history, so this falls back to the home screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({
  title,
  subtitle,
  onBack = navigateBack,
  action,
  children,
}: ScreenHeaderProps) {
  return (
    <View className="gap-3 px-4 pb-3 pt-2">
      <View className="flex-row items-center gap-3">
        <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />
        <View className="flex-1">
          <AppText
            variant="heading"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}
