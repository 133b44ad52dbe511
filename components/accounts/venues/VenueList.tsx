import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { View } from 'react-native';

import type { Venue } from '../../../domain/accounts/venue';
import { MAX_VENUE_COUNT } from '../../../domain/core/limits';
import { REFUSAL_MESSAGES } from '../../../domain/core/refusals';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { Icon } from '../../shared/Icon';
import { Card } from '../../shared/layout/Card';
import { DetailRow } from '../../shared/layout/DetailRow';
import { SectionHeading } from '../../shared/layout/SectionHeading';
import { VenueRow } from './VenueRow';

export function VenueList({ venues }: { venues: Venue[] }) {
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
            onPress={() => router.navigate('/client/venue/new')}
          />
        )}
      </View>
      {isAtLimit && (
        <AppText variant="caption" color="textMuted">
          {REFUSAL_MESSAGES.venue_limit_reached}
        </AppText>
      )}
      {venues.length === 0 && (
        <Card>
          <DetailRow
            icon={Store}
            tone="brand"
            title="No venues"
            description="Add one to book chefs nearby."
          />
        </Card>
      )}
      {venues.map((venue) => (
        <Card key={venue.id} onPress={() => router.navigate(`/client/venue/${venue.id}`)}>
          <VenueRow venue={venue} trailing={<Icon icon={ChevronRight} size={18} color="textMuted" />} />
        </Card>
      ))}
    </>
  );
}
