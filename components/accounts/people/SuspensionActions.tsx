import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';

import { canChangeSuspension, isUserSuspended, type User } from '../../../domain/accounts/user';
import { getLondonDate } from '../../../domain/core/london-time';
import { formatDate } from '../../../domain/core/text/format-dates';
import { useHasWorkToCancel, useRestoreUser, useSuspendUser } from '../../../hooks/accounts/use-people';
import { SuspendSheet } from '../../moderation/SuspendSheet';
import { Button } from '../../shared/controls/Button';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';
import { ErrorNotice, Notice } from '../../shared/states/Notice';

function RestoreDialog({ user, onClose }: { user: User; onClose: () => void }) {
  const restoreMutation = useRestoreUser();
  return (
    <ConfirmDialog
      title="Restore this account?"
      message={
        user.role === 'chef'
          ? 'They can apply and be hired again, as long as they’re verified. Cancelled shifts don’t come back.'
          : 'They can post and hire again. Closed bookings don’t reopen.'
      }
      confirmLabel="Restore"
      offlineLabel="Can’t restore offline"
      isLoading={restoreMutation.isPending}
      errorMessage={restoreMutation.errorMessage}
      onConfirm={() => restoreMutation.mutate({ userId: user.id }, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

/** Renders nothing unless the suspension was interrupted before its cancellations. */
function ResumeSuspensionButton({ user, reason }: { user: User; reason: string }) {
  const suspendMutation = useSuspendUser();
  if (!useHasWorkToCancel(user)) return null;
  return (
    <>
      <ErrorNotice message={suspendMutation.errorMessage} />
      <Button
        label={user.role === 'chef' ? 'Cancel their remaining shifts' : 'Close their remaining bookings'}
        offlineLabel="Can’t finish offline"
        variant="danger"
        isCompact
        isLoading={suspendMutation.isPending}
        onPress={() => suspendMutation.mutate({ userId: user.id, reason })}
      />
    </>
  );
}

export function SuspensionStatus({ user }: { user: User }) {
  const [isRestoring, setIsRestoring] = useState(false);
  const { suspension } = user;
  return (
    <>
      {suspension && canChangeSuspension(user) && (
        <Notice
          tone="danger"
          icon={Ban}
          title={`Suspended on ${formatDate(getLondonDate(suspension.suspendedAt), 'd MMM yyyy')}`}
          description={suspension.reason}
        >
          <ResumeSuspensionButton user={user} reason={suspension.reason} />
          <Button
            label="Restore account"
            variant="secondary"
            isCompact
            onPress={() => setIsRestoring(true)}
          />
        </Notice>
      )}
      {isRestoring && <RestoreDialog user={user} onClose={() => setIsRestoring(false)} />}
    </>
  );
}

export function SuspendButton({ user }: { user: User }) {
  const [isSuspending, setIsSuspending] = useState(false);
  return (
    <>
      {canChangeSuspension(user) && !isUserSuspended(user) && (
        <Button
          label="Suspend this account"
          icon={Ban}
          variant="text"
          onPress={() => setIsSuspending(true)}
        />
      )}
      {isSuspending && <SuspendSheet userId={user.id} onClose={() => setIsSuspending(false)} />}
    </>
  );
}
