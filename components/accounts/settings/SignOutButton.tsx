import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { formatCount } from '../../../domain/core/format-text';
import { useSignOut } from '../../../hooks/auth/use-auth';
import { useUnsentClockEventCount } from '../../../hooks/shifts/use-clock-queue';
import { Button } from '../../shared/controls/Button';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';

export function SignOutButton() {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();
  const unsentCount = useUnsentClockEventCount();
  const hasUnsentEvents = unsentCount > 0;
  return (
    <>
      <Button label="Sign out" icon={LogOut} variant="secondary" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={hasUnsentEvents ? `${formatCount(unsentCount, 'clock time')} not sent yet` : 'Sign out?'}
          message={
            hasUnsentEvents
              ? 'Unsent times stay on this phone until you next sign in here, which could delay your pay. Reconnect first if you can.'
              : 'Alerts stop on this phone, and what’s saved for offline use is cleared.'
          }
          confirmLabel={hasUnsentEvents ? 'Sign out anyway' : 'Yes, sign out'}
          cancelLabel="Stay signed in"
          isDestructive={hasUnsentEvents}
          isLoading={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
