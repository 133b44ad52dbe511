import { router } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';

import { useUser } from '../../../hooks/auth/use-session';
import { Button } from '../../shared/controls/Button';
import { Notice } from '../../shared/states/Notice';

/** Renders nothing unless the signed-in user has an open deletion request. */
export function DeletionRequestNotice() {
  const { role, deletionRequestedAt } = useUser();
  if (deletionRequestedAt === null) return null;
  return (
    <Notice
      tone="warning"
      icon={UserX}
      title="You’ve asked us to delete your account"
      description={
        role === 'chef' ? 'Applications and job alerts have stopped.' : 'New bookings have stopped.'
      }
    >
      <Button
        label="View or withdraw"
        variant="secondary"
        isCompact
        onPress={() => router.navigate('/delete-account')}
      />
    </Notice>
  );
}
