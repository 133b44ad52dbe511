import type { ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ModalFrameProps {
  label: string;
  alignment: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** Dims the screen and keeps its content above the keyboard. Android's back button and the scrim close it. */
export function ModalFrame({ label, alignment, onClose, children }: ModalFrameProps) {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim">
        <Pressable accessible={false} tabIndex={-1} className="absolute inset-0" onPress={onClose} />
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1, justifyContent: alignment, paddingTop: top + 12, pointerEvents: 'box-none' }}
        >
          {children}
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
