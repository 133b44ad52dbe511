import { useLocalSearchParams } from 'expo-router';

import { EMPTY_VENUE_ACCESS } from '../../../domain/accounts/venue';
import { formatPhoneNumber } from '../../../domain/core/text/format-phone';
import { useVenues } from '../../../hooks/accounts/use-venues';
import { useInitialData } from '../../../hooks/core/use-initial-data';
import { DocumentState } from '../../shared/states/DocumentState';
import { VenueEditor } from './VenueEditor';

export function EditVenueScreen() {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const venues = useInitialData(useVenues());
  const venue = venues.data && (venues.data.find(({ id }) => id === venueId) ?? null);
  if (!venue)
    return <DocumentState title="Edit venue" documentQuery={{ ...venues, data: venue }} skeleton="form" />;
  const { id, name, type, address, town, postcode, lat, lng, access = EMPTY_VENUE_ACCESS } = venue;
  const contactPhone = formatPhoneNumber(access.contactPhone);
  return (
    <VenueEditor
      title="Edit venue"
      subtitle="Upcoming bookings are updated too"
      defaultValues={{
        id,
        name,
        type,
        address,
        town,
        postcode,
        pin: { lat, lng },
        access: { ...access, contactPhone },
      }}
      isRemovable
    />
  );
}
