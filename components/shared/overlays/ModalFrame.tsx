import { createContext, use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { acceptTap } from '../../../lib/double-tap';
import { ModalToastHost } from './ToastHost';

interface ModalFrameProps {
  label: string;
  alignment: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
  /**
   * A dialog or sheet that is drawn over this one, in the same native modal. When two native modals
   * unmount together, iOS can dismiss only the inner one, and the outer one then blocks every touch.
   */
  overlay?: ReactNode;
}

const IsOverlayContext = createContext(false);

/** One handler per open frame, topmost last. A native modal keeps Android's back button from `BackHandler`. */
const closeHandlers = new Set<() => void>();

function closeTopFrame(): void {
  [...closeHandlers].at(-1)?.();
}

function Frame({ alignment, onClose, children, overlay }: ModalFrameProps) {
  const { top } = useSafeAreaInsets();
  const closeFrame = useEffectEvent(onClose);
  useEffect(() => {
    const handleClose = () => closeFrame();
    closeHandlers.add(handleClose);
    return () => void closeHandlers.delete(handleClose);
  }, []);
  return (
    <>
      <View aria-hidden={Boolean(overlay)} className="absolute inset-0 bg-scrim">
        <Pressable
          accessible={false}
          className="absolute inset-0"
          onPress={(event) => acceptTap(event) && onClose()}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1, justifyContent: alignment, paddingTop: top + 12, pointerEvents: 'box-none' }}
        >
          {children}
        </KeyboardAvoidingView>
      </View>
      <IsOverlayContext value>{overlay}</IsOverlayContext>
    </>
  );
}

/** Dims the screen and keeps its content above the keyboard. Android's back button and the scrim close it. */
export function ModalFrame(props: ModalFrameProps) {
  const isOverlay = use(IsOverlayContext);
  useEffect(() => {
    if (isOverlay) Keyboard.dismiss();
  }, [isOverlay]);
  if (isOverlay) return <Frame {...props} />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.label}
      onRequestClose={closeTopFrame}
    >
      <Frame {...props} />
      <ModalToastHost />
    </Modal>
  );
}
