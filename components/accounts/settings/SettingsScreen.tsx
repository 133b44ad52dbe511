import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';

import { useSetNotificationsEnabled } from '../../../hooks/accounts/use-settings';
import { useUser } from '../../../hooks/auth/use-session';
import { useIsOnline } from '../../../hooks/core/use-connectivity';
import { getAppVersion } from '../../../lib/app-config';
import { PushPermissionNotice } from '../../notifications/PushPermissionNotice';
import { AppText } from '../../shared/AppText';
import { MenuGroup, MenuRow } from '../../shared/controls/MenuGroup';
import { SwitchRow } from '../../shared/controls/SwitchRow';
import { Card } from '../../shared/layout/Card';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { LegalLinks } from '../../shared/LegalLinks';
import { DeletionRequestNotice } from '../deletion/DeletionRequestNotice';
import { SignOutButton } from './SignOutButton';

function NotificationsCard() {
  const { notificationsEnabled } = useUser();
  const { mutate, isPending } = useSetNotificationsEnabled();
  const isOnline = useIsOnline();
  const idleHint = isOnline
    ? 'Alerts on your phone. The bell always lists every update.'
    : 'Reconnect to change this.';
  return (
    <Card>
      <SwitchRow
        label="Notifications"
        hint={isPending ? 'Saving…' : idleHint}
        value={notificationsEnabled}
        isDisabled={!isOnline || isPending}
        onChange={(isEnabled) => mutate(isEnabled)}
      />
      <PushPermissionNotice />
    </Card>
  );
}

export function SettingsScreen() {
  const { email, role, deletionRequestedAt } = useUser();
  return (
    <Screen header={<ScreenHeader title="Settings" subtitle={email} />}>
      <ScrollContent>
        <DeletionRequestNotice />
        <NotificationsCard />
        <MenuGroup>
          <MenuRow
            icon={ShieldCheck}
            tone="info"
            title="Your data"
            description="What we hold and why"
            onPress={() => router.navigate('/your-data')}
          />
          {role !== 'recruiter' && (
            <MenuRow
              icon={Ban}
              tone="neutral"
              title={role === 'chef' ? 'Blocked venues' : 'Blocked chefs'}
              description="See and undo your blocks"
              onPress={() => router.navigate('/blocked')}
            />
          )}
          {role === 'recruiter' && (
            <MenuRow
              icon={UserX}
              tone="danger"
              title="Close my account"
              description="Staff accounts are removed in Team"
              onPress={() => router.navigate('/staff/team')}
            />
          )}
          {role !== 'recruiter' && deletionRequestedAt === null && (
            <MenuRow
              icon={UserX}
              tone="danger"
              title="Delete my account and data"
              description="What’s removed and kept"
              onPress={() => router.navigate('/delete-account')}
            />
          )}
        </MenuGroup>
        <SignOutButton />
        <LegalLinks />
        <AppText variant="caption" color="textMuted" className="pt-1 text-center">
          Hotpass version {getAppVersion()}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
