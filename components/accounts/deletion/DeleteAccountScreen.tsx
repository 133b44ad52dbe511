import { Redirect } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import type { User } from '../../../domain/accounts/user';
import { getLondonDate } from '../../../domain/core/london-time';
import { formatDate } from '../../../domain/core/text/format-dates';
import {
  useOutstandingItems,
  useRequestDeletion,
  useWithdrawDeletion,
} from '../../../hooks/accounts/use-deletions';
import { useUser } from '../../../hooks/auth/use-session';
import { Button } from '../../shared/controls/Button';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';
import { Notice } from '../../shared/states/Notice';
import { DeletionEffectsCard } from './DeletionEffectsCard';
import { OutstandingCard } from './OutstandingCard';

function RequestButton() {
  const [isConfirming, setIsConfirming] = useState(false);
  const requestDeletionMutation = useRequestDeletion();
  return (
    <>
      <Button
        label="Ask to delete my account"
        variant="danger"
        offlineLabel="Can’t send offline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete your account?"
          message="You can withdraw the request until our team completes it. After that it can’t be undone."
          confirmLabel="Send request"
          offlineLabel="Can’t send offline"
          isDestructive
          isLoading={requestDeletionMutation.isPending || requestDeletionMutation.isSuccess}
          errorMessage={requestDeletionMutation.errorMessage}
          onConfirm={() => requestDeletionMutation.mutate({})}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function WithdrawButton() {
  const withdrawDeletionMutation = useWithdrawDeletion();
  return (
    <Button
      label="Withdraw my request"
      offlineLabel="Can’t withdraw offline"
      isLoading={withdrawDeletionMutation.isPending}
      onPress={() => withdrawDeletionMutation.mutate({})}
    />
  );
}

function DeletionRequestView({ user }: { user: User }) {
  const { role, deletionRequestedAt } = user;
  const outstandingItems = useOutstandingItems(user).data;
  const stoppedActivities = role === 'chef' ? 'New applications and job alerts' : 'New bookings';
  return (
    <Screen
      header={<ScreenHeader title="Delete my account" />}
      footer={deletionRequestedAt === null ? <RequestButton /> : <WithdrawButton />}
    >
      <ScrollContent>
        {deletionRequestedAt === null ? (
          <Notice
            tone="info"
            icon={CirclePause}
            title={`${stoppedActivities} stop straight away`}
            description="Our team deletes your account once your shifts and payments are settled."
          />
        ) : (
          <Notice
            tone="warning"
            icon={UserX}
            title={`Requested on ${formatDate(getLondonDate(deletionRequestedAt))}`}
            description={`${stoppedActivities} have stopped. We’ll email you when your account has been deleted.`}
          />
        )}
        {outstandingItems && <OutstandingCard items={outstandingItems} accountRole={role} />}
        <DeletionEffectsCard accountRole={role} />
      </ScrollContent>
    </Screen>
  );
}

export function DeleteAccountScreen() {
  const user = useUser();
  return user.role === 'recruiter' ? <Redirect href="/staff/team" /> : <DeletionRequestView user={user} />;
}
