import { router } from 'expo-router';
import UserCheck from 'lucide-react-native/icons/user-check';

import type { User } from '../../../domain/accounts/user';
import { useDeletionRequests, useOutstandingItems } from '../../../hooks/accounts/use-deletions';
import { Button } from '../../shared/controls/Button';
import { Card } from '../../shared/layout/Card';
import { Screen } from '../../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../../shared/layout/ScreenHeader';
import { EmptyState } from '../../shared/states/EmptyState';
import { LiveList } from '../../shared/states/LiveList';
import { DeletionSummary } from './DeletionSummary';

function DeletionRequestCard({ user }: { user: User }) {
  const outstandingCount = useOutstandingItems(user).data?.totalCount;
  return (
    <Card onPress={() => router.navigate(`/staff/deletion/${user.id}`)}>
      <DeletionSummary user={user} outstandingCount={outstandingCount} />
    </Card>
  );
}

export function DeletionsScreen() {
  const requests = useDeletionRequests();
  return (
    <Screen
      header={<ScreenHeader title="Deletion requests" subtitle="Oldest first. Answer within a month." />}
    >
      <LiveList
        list={requests}
        renderItem={(user) => <DeletionRequestCard user={user} />}
        emptyState={
          <EmptyState
            icon={UserCheck}
            tone="success"
            title="No deletion requests"
            description="We’ll notify you of new ones."
          >
            <Button label="Go back" variant="secondary" onPress={navigateBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
