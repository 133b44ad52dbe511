import { router } from 'expo-router';
import UserCheck from 'lucide-react-native/icons/user-check';

import type { User } from '../../domain/models/user';
import { useDeletionRequests, useOutstandingItems } from '../../hooks/use-deletions';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { EmptyState } from '../shared/EmptyState';
import { LiveList } from '../shared/LiveList';
import { Screen } from '../shared/Screen';
import { navigateBack, ScreenHeader } from '../shared/ScreenHeader';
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
