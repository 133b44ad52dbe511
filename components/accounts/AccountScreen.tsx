import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { formatCount } from '../../domain/core/text/format-text';
import { getSupportThreadId } from '../../domain/messages/thread';
import { useClient } from '../../hooks/accounts/use-client';
import { useVenues } from '../../hooks/accounts/use-venues';
import { useUser } from '../../hooks/auth/use-session';
import { useIsOnline } from '../../hooks/core/use-connectivity';
import { AppText } from '../shared/AppText';
import { MenuGroup, MenuRow } from '../shared/controls/MenuGroup';
import { HeroCard } from '../shared/layout/HeroCard';
import { Screen } from '../shared/layout/Screen';
import { ScrollContent } from '../shared/layout/ScrollContent';
import { TabHeader } from '../shared/layout/TabHeader';
import { PendingState } from '../shared/states/PendingState';
import { Skeleton } from '../shared/states/Skeleton';
import { DeletionRequestNotice } from './deletion/DeletionRequestNotice';
import { SettingsRow } from './settings/SettingsRow';
import { SuspensionNotice } from './SuspensionNotice';
import { VenueList } from './venues/VenueList';

/** Renders nothing when offline or failed, because the venue list's `PendingState` reports both. */
function BusinessSummary({ venueCount }: { venueCount: number | undefined }) {
  const isOnline = useIsOnline();
  const { data: client, isError } = useClient();
  if (!client) return isOnline && !isError && <Skeleton shape="hero" />;
  return (
    <HeroCard>
      <AppText variant="label" color="onFill">
        Your business
      </AppText>
      <AppText variant="title" color="onFill">
        {client.businessName}
      </AppText>
      <AppText variant="caption" color="onFill">
        {client.contactName}
        {venueCount !== undefined && ` · ${formatCount(venueCount, 'venue')}`}
      </AppText>
    </HeroCard>
  );
}

export function AccountScreen() {
  const userId = useUser().id;
  const venues = useVenues();
  return (
    <Screen header={<TabHeader title="Account" />}>
      <ScrollContent>
        <SuspensionNotice />
        <DeletionRequestNotice />
        <BusinessSummary venueCount={venues.data?.length} />
        <MenuGroup>
          <MenuRow
            icon={Building}
            tone="info"
            title="Business details"
            description="Contact and billing"
            onPress={() => router.navigate('/client/business')}
          />
          <MenuRow
            icon={LifeBuoy}
            tone="success"
            title="Help"
            description="Message our team"
            onPress={() => router.navigate(`/thread/${getSupportThreadId(userId)}`)}
          />
          <SettingsRow />
        </MenuGroup>
        {venues.data ? <VenueList venues={venues.data} /> : <PendingState {...venues} skeleton="rows" />}
      </ScrollContent>
    </Screen>
  );
}
