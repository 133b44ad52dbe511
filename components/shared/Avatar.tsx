import { clsx } from 'clsx';
import { View } from 'react-native';

import { formatInitials } from '../../domain/core/text/format-text';
import { MAX_COMPACT_FONT_SCALE, TONES } from '../../lib/theme';
import { AppText } from './AppText';

const AVATAR_TONES = [TONES.success, TONES.info, TONES.accent, TONES.brand, TONES.warning];

/** Derives the tone from the initials, so that a full name and its short form get the same tone. */
export function Avatar({ name, isLarge = false }: { name: string; isLarge?: boolean }) {
  const initials = formatInitials(name);
  const codeSum = [...initials].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { color, tintClass } = AVATAR_TONES[codeSum % AVATAR_TONES.length] ?? TONES.neutral;
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full',
        isLarge ? 'h-16 w-16' : 'h-12 w-12',
        tintClass,
      )}
    >
      <AppText
        variant={isLarge ? 'title' : 'subheading'}
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {initials}
      </AppText>
    </View>
  );
}
