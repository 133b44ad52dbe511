import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '../../../lib/theme';
import { AppText } from '../AppText';
import { SpringPressable } from '../controls/SpringPressable';

interface CardProps {
  children: ReactNode;
  /** A small upper-case heading, such as `Who do you need?`. */
  label?: string;
  /** Makes the whole card one button, so it must then contain no other control. */
  onPress?: () => void;
  /** Removes the padding and gap, for content that reaches the card's edges. */
  isFlush?: boolean;
}

export function Card({ children, label, onPress, isFlush = false }: CardProps) {
  const className = clsx(
    'rounded-card border border-border bg-surface',
    isFlush ? 'overflow-hidden' : 'gap-3 p-4',
  );
  const content = (
    <>
      {label !== undefined && (
        <AppText variant="label" color="textMuted" role="heading">
          {label}
        </AppText>
      )}
      {children}
    </>
  );
  return onPress ? (
    <SpringPressable onPress={onPress} pressedScale={0.98} className={className} style={SHADOWS.card}>
      {content}
    </SpringPressable>
  ) : (
    <View className={className} style={SHADOWS.card}>
      {content}
    </View>
  );
}
