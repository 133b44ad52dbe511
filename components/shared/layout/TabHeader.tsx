import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Wordmark } from '../Wordmark';
import { NotificationBell } from './NotificationBell';

interface TabHeaderProps {
  /** Without a title, the header shows the wordmark. */
  title?: string;
  /** Shown beside the bell. */
  action?: ReactNode;
  /** Shown below the title, such as a `SegmentedControl`. */
  children?: ReactNode;
}

export function TabHeader({ title, action, children }: TabHeaderProps) {
  return (
    <View className="gap-3 px-4 pb-3 pt-2">
      <View className="flex-row items-center gap-2">
        <View className="shrink grow">
          {title === undefined ? (
            <Wordmark />
          ) : (
            <AppText variant="display" role="heading">
              {title}
            </AppText>
          )}
        </View>
        {action}
        <NotificationBell />
      </View>
      {children}
    </View>
  );
}
