import { useDiscardUnfinishedAccount } from '../../../hooks/auth/use-auth';
import { useSignOut } from '../../../hooks/auth/use-sign-out';
import { useIsOnline } from '../../../hooks/core/use-connectivity';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

/** Exits account setup, which has no previous screen. Offline, it signs out without discarding the account. */
export function LeaveSetupDialog({ onCancel }: { onCancel: () => void }) {
  const isOnline = useIsOnline();
  const discardAccount = useDiscardUnfinishedAccount();
  const signOut = useSignOut();
  if (isOnline) {
    return (
      <ConfirmDialog
        title="Leave setup?"
        message="We’ll remove this unfinished account and what you’ve entered. You can start again with the same email, as a chef or a client."
        confirmLabel="Remove and sign out"
        cancelLabel="Keep going"
        isDestructive
        isLoading={discardAccount.isPending}
        errorMessage={discardAccount.errorMessage}
        onConfirm={() => discardAccount.mutate()}
        onCancel={onCancel}
      />
    );
  }
  return (
    <ConfirmDialog
      title="Sign out and finish later?"
      message="What you’ve entered hasn’t been saved. Sign in with the same email to start again."
      confirmLabel="Sign out"
      cancelLabel="Keep going"
      isLoading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onCancel={onCancel}
    />
  );
}
