import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusedInputScroll } from '../../../hooks/ui/use-focused-input-scroll';
import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';
import { DiscardDialog } from '../forms/DiscardGuard';
import { ModalFrame } from './ModalFrame';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** When true, closing asks before it discards what was entered. */
  hasChanges?: boolean;
  /** A secondary action, shown beside the close button. */
  action?: ReactNode;
  children: ReactNode;
  /** The main action and its error. It stays visible while the content scrolls. */
  footer?: ReactNode;
  /** A dialog or sheet that opens over this one. Pass it here and not in `children`: see `ModalFrame`. */
  overlay?: ReactNode;
}

function SheetContent({ children }: { children: ReactNode }) {
  const { scrollRef, contentRef, scrollHandlers } = useFocusedInputScroll();
  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" {...scrollHandlers}>
      <View ref={contentRef} collapsable={false} className="gap-4 px-5 py-2">
        {children}
      </View>
    </ScrollView>
  );
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({ title, onClose, hasChanges = false, action, children, footer, overlay }: SheetProps) {
  const { bottom } = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = hasChanges ? () => setIsConfirmingDiscard(true) : onClose;
  return (
    <ModalFrame
      label={title}
      alignment="flex-end"
      onClose={requestClose}
      overlay={
        isConfirmingDiscard ? (
          <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
        ) : (
          overlay
        )
      }
    >
      <Animated.View entering={SlideInDown.duration(220)} style={{ flexShrink: 1 }}>
        <View className="shrink rounded-t-sheet bg-surface" style={{ paddingBottom: Math.max(bottom, 16) }}>
          <View className="mt-2.5 h-1 w-12 self-center rounded-full bg-border" />
          <View className="flex-row items-center gap-3 px-5 pb-2 pt-4">
            <AppText variant="title" role="heading" className="flex-1">
              {title}
            </AppText>
            {action}
            <IconButton icon={X} label="Close" onPress={requestClose} />
          </View>
          <SheetContent>{children}</SheetContent>
          {footer && <View className="gap-2 px-5 pt-2">{footer}</View>}
        </View>
      </Animated.View>
    </ModalFrame>
  );
}
