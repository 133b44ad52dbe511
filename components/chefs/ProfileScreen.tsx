import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';

import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { getSupportThreadId } from '../../domain/messages/thread';
import { useChefProfile } from '../../hooks/chefs/use-chef-profile';
import { SHADOWS } from '../../lib/theme';
import { SuspensionNotice } from '../accounts/SuspensionNotice';
import { AppText } from '../shared/AppText';
import { IconButton } from '../shared/controls/IconButton';
import { SpringPressable } from '../shared/controls/SpringPressable';
import { IconTile } from '../shared/IconTile';
import { Screen } from '../shared/layout/Screen';
import { ScrollContent } from '../shared/layout/ScrollContent';
import { TabHeader } from '../shared/layout/TabHeader';
import { PendingState } from '../shared/states/PendingState';
import { ChefStats, ChefSummary } from './ChefSummary';
import { ProfileMenu } from './ProfileMenu';
import { VerificationCard } from './VerificationCard';

function ActionTiles({ chefId }: { chefId: string }) {
  const tiles = [
    { label: 'Public view', icon: Eye, tone: 'info', path: '/chef/public-profile' },
    { label: 'Learning', icon: GraduationCap, tone: 'success', path: '/chef/learning' },
    { label: 'Get help', icon: LifeBuoy, tone: 'brand', path: `/thread/${getSupportThreadId(chefId)}` },
  ] as const;
  return (
    <View className="flex-row gap-3">
      {tiles.map(({ label, icon, tone, path }) => (
        <SpringPressable
          key={label}
          onPress={() => router.navigate(path)}
          containerClassName="flex-1"
          className="items-center gap-2 rounded-card border border-border bg-surface px-1 py-3"
          style={SHADOWS.card}
        >
          <IconTile icon={icon} tone={tone} />
          <AppText variant="captionStrong" className="text-center">
            {label}
          </AppText>
        </SpringPressable>
      ))}
    </View>
  );
}

function ProfileContent({ profile }: { profile: ChefProfile }) {
  return (
    <>
      <ChefSummary name={profile.fullName} level={profile.level} verification={profile.verification} />
      <SuspensionNotice />
      <VerificationCard profile={profile} />
      {(profile.verification === 'verified' || profile.shiftsCompleted > 0) && <ChefStats chef={profile} />}
      <ActionTiles chefId={profile.id} />
      <ProfileMenu profile={profile} />
    </>
  );
}

export function ProfileScreen() {
  const profile = useChefProfile();
  const settingsButton = (
    <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
  );
  return (
    <Screen header={<TabHeader title="Profile" action={settingsButton} />}>
      <ScrollContent>
        {profile.data ? (
          <ProfileContent profile={profile.data} />
        ) : (
          <PendingState
            isError={profile.isError || profile.data === null}
            retry={profile.retry}
            skeleton="profile"
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
