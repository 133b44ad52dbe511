import Lock from 'lucide-react-native/icons/lock';

import { useSignInLock } from '../../../hooks/auth/use-sign-in-lock';
import { Button } from '../../shared/controls/Button';
import { Notice } from '../../shared/states/Notice';

/** Renders nothing unless wrong codes have locked the user's sign-in. */
export function SignInLockNotice({ userId }: { userId: string }) {
  const { isLocked, clearLockMutation } = useSignInLock(userId);
  if (!isLocked) return null;
  return (
    <Notice
      tone="warning"
      icon={Lock}
      title="Sign-in is locked"
      description="Too many wrong codes were entered. Check it was them before you unlock it."
    >
      <Button
        label="Unlock sign-in"
        offlineLabel="Can’t unlock offline"
        variant="secondary"
        isCompact
        isLoading={clearLockMutation.isPending}
        onPress={() => clearLockMutation.mutate()}
      />
    </Notice>
  );
}
