import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';

/** A screen footer with an amount beside the main action. */
export function FooterTotal({
  label,
  value,
  children,
}: {
  label: string;
  value: string;
  children?: ReactNode;
}) {
  return (
    <View className="flex-row items-center gap-4">
      <View accessible className="max-w-[50%]">
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
        <AppText variant="title">{value}</AppText>
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}
