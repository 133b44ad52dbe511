import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { formatCount } from '../../domain/format-text';
import { getSupportThreadId } from '../../domain/models/thread';
import { useClient } from '../../hooks/use-client';
import { useIsOnline } from '../../hooks/use-connectivity';
import { useUser } from '../../hooks/use-session';
import { useVenues } from '../../hooks/use-venues';
import { DeletionRequestNotice } from '../settings/DeletionRequestNotice';
import { SettingsRow } from '../settings/SettingsRow';
import { AppText } from '../shared/AppText';
import { HeroCard } from '../shared/HeroCard';
import { MenuGroup, MenuRow } from '../shared/MenuGroup';
import { PendingState } from '../shared/PendingState';
import { Screen } from '../shared/Screen';
import { ScrollContent } from '../shared/ScrollContent';
import { Skeleton } from '../shared/Skeleton';
import { TabHeader } from '../shared/TabHeader';
import { VenueList } from './VenueList';

/** Offline or after a failure it shows nothing, because the venue list below reports both. */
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
