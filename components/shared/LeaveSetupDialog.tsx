import { useSignOut } from '../../hooks/use-auth';
import { ConfirmDialog } from './ConfirmDialog';

/** The way out of account setup, which has no screen to go back to. */
export function LeaveSetupDialog({ onCancel }: { onCancel: () => void }) {
  const signOut = useSignOut();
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
