import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';

import { getSupportThreadId } from '../../domain/messages/thread';
import { useUser } from '../../hooks/auth/use-session';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/controls/Button';
import { Notice } from '../shared/states/Notice';

/** Renders nothing unless the signed-in user is suspended. */
export function SuspensionNotice() {
  const { id, role, suspension } = useUser();
  if (!suspension) return null;
  return (
    <Notice tone="danger" icon={Ban} title="Your account is suspended" description={suspension.reason}>
      <AppText variant="caption" color="textSecondary">
        {role === 'chef'
          ? 'You can’t apply for jobs or be hired. You’ll still be paid for the hours you’ve worked.'
          : 'You can’t post bookings or hire. Your timesheets and invoices are still here.'}
      </AppText>
      <Button
        label="Message our team"
        variant="secondary"
        isCompact
        onPress={() => router.navigate(`/thread/${getSupportThreadId(id)}`)}
      />
    </Notice>
  );
}
