import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Venue } from '../../../domain/accounts/venue';
import { preventLineBreaks } from '../../../domain/core/text/format-text';
import { RowLabel } from '../../shared/controls/RowLabel';
import { VenueTile } from '../../shared/VenueTile';

interface VenueRowProps {
  venue: Pick<Venue, 'name' | 'type' | 'address' | 'town' | 'postcode'>;
  trailing?: ReactNode;
}

export function VenueRow({ venue, trailing }: VenueRowProps) {
  return (
    <View className="flex-row items-center gap-3">
      <VenueTile type={venue.type} />
      <RowLabel
        title={venue.name}
        titleVariant="subheading"
        description={`${venue.address}\n${venue.town}, ${preventLineBreaks(venue.postcode)}`}
      />
      {trailing}
    </View>
  );
}
