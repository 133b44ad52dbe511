import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { View } from 'react-native';

import { MAX_VENUE_COUNT } from '../../domain/limits';
import type { Venue } from '../../domain/models/venue';
import { REFUSAL_MESSAGES } from '../../domain/refusals';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { EmptyState } from '../shared/EmptyState';
import { Icon } from '../shared/Icon';
import { SectionHeading } from '../shared/SectionHeading';
import { VenueRow } from './VenueRow';

const openNewVenue = () => router.push('/client/venue/new');

export function NoVenuesState() {
  return (
    <EmptyState icon={Store} title="No venues" description="Add one to book chefs nearby.">
      <Button label="Add a venue" onPress={openNewVenue} />
    </EmptyState>
  );
}

export function VenueList({ venues }: { venues: Venue[] }) {
  if (venues.length === 0) return <NoVenuesState />;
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
            onPress={openNewVenue}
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
