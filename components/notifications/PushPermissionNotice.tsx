import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';

import type { Role } from '../../domain/accounts/user';
import { useUser } from '../../hooks/auth/use-session';
import { usePushPermission, useRequestPushPermission } from '../../hooks/notifications/use-push';
import { Button } from '../shared/controls/Button';
import { Notice } from '../shared/states/Notice';

const PUSH_BENEFITS: Record<Role, string> = {
  chef: 'Hear the moment a matching job is posted or a venue hires you.',
  client: 'Hear the moment a chef applies or clocks in.',
  recruiter: 'Hear the moment a chef or client needs the team.',
};

/** Explains pushes before the system prompt, or points to system settings after a denial. */
export function PushPermissionNotice({ isDenialHidden = false }: { isDenialHidden?: boolean }) {
  const { role, notificationsEnabled } = useUser();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  if (!notificationsEnabled) return null;
  if (permission === 'undetermined') {
    return (
      <Notice tone="info" icon={BellRing} title="Be the first to know" description={PUSH_BENEFITS[role]}>
        <Button
          label="Turn on alerts"
          variant="secondary"
          isCompact
          isLoading={requestPermission.isPending}
          onPress={() => requestPermission.mutate()}
        />
      </Notice>
    );
  }
  if (permission === 'denied' && !isDenialHidden) {
    return (
      <Notice
        tone="warning"
        icon={BellOff}
        title="Alerts are off on this phone"
        description="Allow notifications for Hotpass in your phone’s settings."
      >
        <Button
          label="Open phone settings"
          variant="secondary"
          isCompact
          onPress={() => void openSettings()}
        />
      </Notice>
    );
  }
  return null;
}
