import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { formatCount } from '../../domain/format-text';
import { MAX_VENUE_COUNT } from '../../domain/limits';
import type { Client } from '../../domain/models/client';
import { getSupportThreadId } from '../../domain/models/thread';
import type { Venue } from '../../domain/models/venue';
import { REFUSAL_MESSAGES } from '../../domain/refusals';
import { useClient } from '../../hooks/use-client';
import { useUser } from '../../hooks/use-session';
import { useVenues } from '../../hooks/use-venues';
import { DeletionRequestNotice } from '../settings/DeletionRequestNotice';
import { SettingsRow } from '../settings/SettingsRow';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { HeroCard } from '../shared/HeroCard';
import { Icon } from '../shared/Icon';
import { MenuGroup, MenuRow } from '../shared/MenuGroup';
import { PendingState } from '../shared/PendingState';
import { Screen } from '../shared/Screen';
import { ScrollContent } from '../shared/ScrollContent';
import { SectionHeading } from '../shared/SectionHeading';
import { TabHeader } from '../shared/TabHeader';
import { VenueRow } from './VenueRow';

function BusinessSummary({ client, venueCount }: { client: Client; venueCount: number }) {
  return (
    <HeroCard>
      <AppText variant="label" color="onFill">
        Your business
      </AppText>
      <AppText variant="title" color="onFill">
        {client.businessName}
      </AppText>
      <AppText variant="caption" color="onFill">
        {client.contactName} · {formatCount(venueCount, 'venue')}
      </AppText>
    </HeroCard>
  );
}

function VenueList({ venues }: { venues: Venue[] }) {
  const isAtLimit = venues.length >= MAX_VENUE_COUNT;
  return (
    <>
      <View className="flex-row items-end justify-between gap-3">
        <SectionHeading title="Venues" />
        {!isAtLimit && (
          <Button
            label="Add a venue"
            icon={Plus}
            variant="text"
            isCompact
            className="-mb-2.5 -mr-3 shrink"
            onPress={() => router.push('/client/venue/new')}
          />
        )}
      </View>
      {isAtLimit && (
        <AppText variant="caption" color="textMuted">
          {REFUSAL_MESSAGES.venue_limit_reached}
        </AppText>
      )}
      {venues.map((venue) => (
        <Card key={venue.id} onPress={() => router.push(`/client/venue/${venue.id}`)}>
          <VenueRow venue={venue} trailing={<Icon icon={ChevronRight} size={18} color="textMuted" />} />
        </Card>
      ))}
    </>
  );
}

export function AccountScreen() {
  const userId = useUser().id;
  const client = useClient();
  const venues = useVenues();
  return (
    <Screen header={<TabHeader title="Account" />}>
      <ScrollContent>
        <DeletionRequestNotice />
        {client.data && venues.data && (
          <BusinessSummary client={client.data} venueCount={venues.data.length} />
        )}
        <MenuGroup>
          <MenuRow
            icon={Building}
            tone="info"
            title="Business details"
            description="Contact and billing"
            onPress={() => router.push('/client/business')}
          />
          <MenuRow
            icon={LifeBuoy}
            tone="success"
            title="Help"
            description="Message the recruitment team"
            onPress={() => router.push(`/thread/${getSupportThreadId(userId)}`)}
          />
          <SettingsRow />
        </MenuGroup>
        {venues.data ? <VenueList venues={venues.data} /> : <PendingState {...venues} skeleton="rows" />}
      </ScrollContent>
    </Screen>
  );
}
