import { ScrollView, View } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { ErrorNotice } from '../states/Notice';
import { ModalFrame } from './ModalFrame';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  offlineLabel?: string;
  errorMessage?: string | null;
}

/** A confirmation dialog, open while it is mounted. `isLoading` disables Cancel, since a sent request cannot be aborted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading = false,
  offlineLabel,
  errorMessage,
}: ConfirmDialogProps) {
  return (
    <ModalFrame label={title} alignment="center" onClose={onCancel}>
      <View className="m-6 shrink rounded-hero border border-border bg-surface">
        <ScrollView contentContainerClassName="gap-2 p-5">
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary" className="pb-2">
            {message}
          </AppText>
          <ErrorNotice message={errorMessage} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            offlineLabel={offlineLabel}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" isDisabled={isLoading} onPress={onCancel} />
        </ScrollView>
      </View>
    </ModalFrame>
  );
}
