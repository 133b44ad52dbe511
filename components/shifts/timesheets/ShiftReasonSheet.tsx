import { shiftReasonField, type ShiftReasonContract } from '../../../domain/shifts/contracts';
import { useCallable } from '../../../hooks/core/use-callable';
import { ReasonSheet } from '../../shared/overlays/ReasonSheet';

/** A change to a shift that needs a written reason, and its wording. */
export interface ShiftReasonAction {
  contract: ShiftReasonContract;
  title: string;
  description: string;
  placeholder: string;
  submitLabel: string;
  successMessage: string;
}

interface ShiftReasonSheetProps {
  shiftId: string;
  action: ShiftReasonAction;
  onClose: () => void;
}

export function ShiftReasonSheet({ shiftId, action, onClose }: ShiftReasonSheetProps) {
  const { contract, successMessage, ...wording } = action;
  const { mutate, isPending, errorMessage } = useCallable(contract, {
    successMessage,
    errorDisplay: 'inline',
  });
  return (
    <ReasonSheet
      {...wording}
      reasonField={shiftReasonField}
      offlineLabel="Reconnect to send"
      isSubmitting={isPending}
      errorMessage={errorMessage}
      onSubmit={(reason) => mutate({ shiftId, reason }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
