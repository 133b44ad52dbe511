import { useUser } from '../../hooks/auth/use-session';
import { useBlockUser, useUnblockUser } from '../../hooks/moderation/use-blocks';
import { ConfirmDialog } from '../shared/overlays/ConfirmDialog';

/** The chef or client on the other side of a job, thread or profile. */
export interface Counterpart {
  userId: string;
  name: string;
  /** For a client: the booking whose venue `name` is. */
  bookingId?: string | null;
}

interface BlockDialogProps {
  counterpart: Counterpart;
  onClose: () => void;
}

const BLOCK_EFFECTS = {
  chef: 'You won’t see or hear about jobs at any of their venues, and neither of you can send messages. Shifts you already hold there still stand.',
  client:
    'They won’t see or apply for your jobs, and neither of you can send messages. Shifts they already hold with you still stand.',
};

export function BlockDialog({ counterpart: { userId, name, bookingId }, onClose }: BlockDialogProps) {
  const blockUser = useBlockUser(name);
  const effects = useUser().role === 'chef' ? BLOCK_EFFECTS.chef : BLOCK_EFFECTS.client;
  return (
    <ConfirmDialog
      title={`Block ${name}?`}
      message={`${effects} You can undo this in Settings.`}
      confirmLabel="Block"
      offlineLabel="Go online to block"
      isDestructive
      isLoading={blockUser.isPending}
      errorMessage={blockUser.errorMessage}
      onConfirm={() => blockUser.mutate({ userId, bookingId }, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

export function UnblockDialog({ counterpart: { userId, name }, onClose }: BlockDialogProps) {
  const unblockUser = useUnblockUser(name);
  return (
    <ConfirmDialog
      title={`Unblock ${name}?`}
      message="Jobs and messages between you will work again, unless they’ve blocked you too."
      confirmLabel="Yes, unblock"
      offlineLabel="Go online to unblock"
      isLoading={unblockUser.isPending}
      errorMessage={unblockUser.errorMessage}
      onConfirm={() => unblockUser.mutate({ userId }, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
