import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { formatCount } from '../../../domain/core/text/format-text';
import { useSignOut } from '../../../hooks/auth/use-sign-out';
import { useUnsentMessageCount } from '../../../hooks/messages/use-messages';
import { useUnsentClockEventCount } from '../../../hooks/shifts/use-clock-queue';
import { Button } from '../../shared/controls/Button';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';

/** Returns the dialog's text for what has not reached the server, or null if everything has. */
function useUnsentWarning(): { title: string; message: string } | null {
  const unsentItems = [
    {
      count: useUnsentClockEventCount(),
      noun: 'clock time',
      effect: 'Unsent times stay on this phone until you next sign in here, which could delay your pay.',
    },
    {
      count: useUnsentMessageCount(),
      noun: 'message',
      effect: 'Unsent messages are discarded, and won’t be sent later.',
    },
  ].filter(({ count }) => count > 0);
  if (unsentItems.length === 0) return null;
  return {
    title: `${unsentItems.map(({ count, noun }) => formatCount(count, noun)).join(' and ')} not sent yet`,
    message: `${unsentItems.map(({ effect }) => effect).join(' ')} Reconnect first if you can.`,
  };
}

export function SignOutButton() {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();
  const warning = useUnsentWarning();
  return (
    <>
      <Button label="Sign out" icon={LogOut} variant="secondary" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={warning?.title ?? 'Sign out?'}
          message={
            warning?.message ??
            'Alerts stop on this phone, and drafts and what’s saved for offline use are cleared.'
          }
          confirmLabel={warning ? 'Sign out anyway' : 'Yes, sign out'}
          cancelLabel="Stay signed in"
          isDestructive={warning !== null}
          isLoading={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
