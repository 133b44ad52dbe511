import { clsx } from 'clsx';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { GradientFill } from './layout/GradientFill';

export function Wordmark({ isOnFill = false }: { isOnFill?: boolean }) {
  const variant = isOnFill ? 'title' : 'heading';
  return (
    <View
      accessible
      role="heading"
      aria-label="Hotpass"
      // In a header with too little width, the name wraps to a clipped second line and only the logo shows.
      className={clsx('flex-row items-center gap-2', !isOnFill && 'h-8 flex-wrap overflow-hidden')}
    >
      <View
        className={clsx(
          'items-center justify-center overflow-hidden',
          isOnFill ? 'h-11 w-11 rounded-input bg-onFill' : 'h-8 w-8 rounded-[10px]',
        )}
      >
        {!isOnFill && <GradientFill />}
        <Icon icon={ChefHat} size={isOnFill ? 26 : 18} color={isOnFill ? 'brandFill' : 'onFill'} />
      </View>
      <AppText
        variant={variant}
        color={isOnFill ? 'onFill' : 'textPrimary'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        <AppText
          variant={variant}
          color={isOnFill ? 'onFill' : 'brandText'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          Hot
        </AppText>
        pass
      </AppText>
    </View>
  );
}
