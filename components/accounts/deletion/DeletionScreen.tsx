import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import type { User } from '../../../domain/accounts/user';
import { getSupportThreadId } from '../../../domain/messages/thread';
import { useCompleteDeletion, useOutstandingItems } from '../../../hooks/accounts/use-deletions';
import { useLiveDocument } from '../../../hooks/core/use-live-document';
import { Button } from '../../shared/controls/Button';
import { Card } from '../../shared/layout/Card';
import { Screen } from '../../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';
import { DocumentState } from '../../shared/states/DocumentState';
import { EmptyState } from '../../shared/states/EmptyState';
import { Notice } from '../../shared/states/Notice';
import { PendingState } from '../../shared/states/PendingState';
import { DeletionEffectsCard } from './DeletionEffectsCard';
import { DeletionSummary } from './DeletionSummary';
import { OutstandingCard } from './OutstandingCard';

const TITLE = 'Deletion request';
const OUTCOMES = {
  withdrawn: {
    icon: Undo2,
    title: 'This request was withdrawn',
    description: 'They’re keeping their account.',
  },
  completed: {
    icon: UserX,
    title: 'This account has been deleted',
    description: 'There’s nothing more to do.',
  },
};

function ClosedRequest({ outcome }: { outcome: keyof typeof OUTCOMES }) {
  return (
    <Screen header={<ScreenHeader title={TITLE} />}>
      <ScrollContent>
        <EmptyState {...OUTCOMES[outcome]} tone="neutral">
          <Button label="Go back" variant="secondary" onPress={navigateBack} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

function CompleteDeletionDialog({ user, onClose }: { user: User; onClose: () => void }) {
  const completeDeletionMutation = useCompleteDeletion();
  return (
    <ConfirmDialog
      title="Delete this account?"
      message={`${user.email} will be signed out and their data removed. This can’t be undone.`}
      confirmLabel="Delete for good"
      offlineLabel="Can’t delete offline"
      isDestructive
      isLoading={completeDeletionMutation.isPending}
      errorMessage={completeDeletionMutation.errorMessage}
      onConfirm={() => completeDeletionMutation.mutate({ userId: user.id }, { onSuccess: navigateBack })}
      onCancel={onClose}
    />
  );
}

function DeletionDetail({ user, onDelete }: { user: User; onDelete: () => void }) {
  const outstandingQuery = useOutstandingItems(user);
  const outstandingCount = outstandingQuery.data?.totalCount;
  const hasStarted = user.deletionStartedAt !== null;
  const actionLabel = hasStarted ? 'Finish deleting' : 'Delete account';
  return (
    <Screen
      header={<ScreenHeader title={TITLE} />}
      footer={
        <Button
          label={outstandingCount && !hasStarted ? 'Settle these to delete' : actionLabel}
          variant="danger"
          offlineLabel="Can’t delete offline"
          isDisabled={!hasStarted && outstandingCount !== 0}
          onPress={onDelete}
        />
      }
    >
      <ScrollContent>
        <Card>
          <DeletionSummary user={user} outstandingCount={outstandingCount} />
          {!hasStarted && user.hasCompletedSetup && (
            <Button
              label="Message"
              icon={MessageCircle}
              variant="secondary"
              isCompact
              onPress={() => router.navigate(`/thread/${getSupportThreadId(user.id)}`)}
            />
          )}
        </Card>
        {hasStarted && (
          <Notice
            tone="warning"
            icon={TriangleAlert}
            title="This deletion has started"
            description="They can no longer use the app. If it has stopped, it’s safe to run again."
          />
        )}
        {outstandingQuery.data ? (
          <OutstandingCard items={outstandingQuery.data} accountRole={user.role} />
        ) : (
          <PendingState {...outstandingQuery} skeleton="section" />
        )}
        <DeletionEffectsCard accountRole={user.role} />
      </ScrollContent>
    </Screen>
  );
}

export function DeletionScreen() {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const userQuery = useLiveDocument('users', userId);
  // `userToDelete` is a copy, because `users/{userId}` is deleted before the callable returns.
  const [userToDelete, setUserToDelete] = useState<User | null>(null);
  const isWithdrawn = userQuery.data?.deletionRequestedAt === null;
  const user = isWithdrawn ? null : (userToDelete ?? userQuery.data);
  if (!user) {
    // A cached user can predate `deletionRequestedAt`, so only a synced one shows the outcome.
    if (!userQuery.isSynced)
      return <DocumentState title={TITLE} documentQuery={{ ...userQuery, data: undefined }} />;
    return <ClosedRequest outcome={isWithdrawn ? 'withdrawn' : 'completed'} />;
  }
  return (
    <>
      <DeletionDetail user={user} onDelete={() => setUserToDelete(user)} />
      {userToDelete && <CompleteDeletionDialog user={userToDelete} onClose={() => setUserToDelete(null)} />}
    </>
  );
}
