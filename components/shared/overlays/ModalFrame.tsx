import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '../controls/DoubleTapGuard';
import { ModalToastHost } from './ToastHost';

interface ModalFrameProps {
  label: string;
  alignment: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

type SetOverlay = (overlay: ModalFrameProps | null) => void;

/** Sets what the enclosing modal draws over its own content. Null outside a modal. */
const OverlayContext = createContext<SetOverlay | null>(null);

function Scrim({ alignment, onClose, children }: ModalFrameProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-scrim">
      <Pressable accessible={false} tabIndex={-1} className="absolute inset-0" onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, justifyContent: alignment, paddingTop: top + 12, pointerEvents: 'box-none' }}
      >
        {children}
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </View>
  );
}

function NativeModal(props: ModalFrameProps) {
  const [overlay, setOverlay] = useState<ModalFrameProps | null>(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={(overlay ?? props).label}
      onRequestClose={(overlay ?? props).onClose}
    >
      <OverlayContext value={setOverlay}>
        <View aria-hidden={overlay !== null} className="flex-1">
          <Scrim {...props} />
        </View>
      </OverlayContext>
      {overlay && (
        <View className="absolute inset-0">
          <Scrim {...overlay} />
        </View>
      )}
      <ModalToastHost />
    </Modal>
  );
}

/**
 * Draws a nested frame inside the enclosing native modal. When two native modals unmount together,
 * iOS can dismiss only the inner one, and the outer one then blocks every touch.
 */
function NestedModal({ setOverlay, ...props }: ModalFrameProps & { setOverlay: SetOverlay }) {
  useLayoutEffect(() => setOverlay(props));
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setOverlay(null);
  }, [setOverlay]);
  return null;
}

/** Dims the screen and keeps its content above the keyboard. Android's back button and the scrim close it. */
export function ModalFrame(props: ModalFrameProps) {
  const setOverlay = use(OverlayContext);
  return setOverlay ? <NestedModal {...props} setOverlay={setOverlay} /> : <NativeModal {...props} />;
}
