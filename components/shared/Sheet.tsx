import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
}

/** A bottom sheet, open while it is mounted. iOS shows one modal at a time unless one is nested in the other. */
export function Sheet({ title, onClose, children, footer }: SheetProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ModalFrame label={title} alignment="flex-end" onClose={onClose}>
      <Animated.View entering={SlideInDown.duration(220)} style={{ flexShrink: 1 }}>
        <View className="shrink rounded-t-sheet bg-surface" style={{ paddingBottom: Math.max(bottom, 16) }}>
          <View className="mt-2.5 h-1 w-12 self-center rounded-full bg-border" />
          <View className="flex-row items-center gap-3 px-5 pb-2 pt-4">
            <AppText variant="title" role="heading" className="flex-1">
              {title}
            </AppText>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-5 py-2">
            {children}
          </ScrollView>
          {footer && <View className="gap-2 px-5 pt-2">{footer}</View>}
        </View>
      </Animated.View>
    </ModalFrame>
  );
}
