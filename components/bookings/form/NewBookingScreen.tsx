import { randomUUID } from 'expo-crypto';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';

import type { Booking } from '../../../domain/bookings/booking';
import {
  buildBlankValues,
  buildDraftValues,
  buildPrefilledValues,
  buildRepeatValues,
} from '../../../domain/bookings/booking-form-values';
import { getLondonDate } from '../../../domain/core/london-time';
import { useVenues } from '../../../hooks/accounts/use-venues';
import { useLastPostedBooking } from '../../../hooks/bookings/use-booking-form';
import { useInitialData } from '../../../hooks/core/use-initial-data';
import { useLiveDocument } from '../../../hooks/core/use-live-document';
import { useNow } from '../../../hooks/core/use-now';
import { Button } from '../../shared/controls/Button';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { DocumentState } from '../../shared/states/DocumentState';
import { EmptyState } from '../../shared/states/EmptyState';
import { BookingForm } from './BookingForm';

function NoVenueScreen() {
  return (
    <Screen header={<ScreenHeader title="New booking" />}>
      <ScrollContent>
        <EmptyState
          icon={Store}
          title="Add a venue first"
          description="Chefs are matched by how near they are."
        >
          <Button label="Add a venue" onPress={() => router.navigate('/client/venue/new')} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

/** `draftId` opens a saved draft. `repeatId` copies an earlier booking. Otherwise the last booking gives the defaults. */
export function NewBookingScreen() {
  const { draftId, repeatId } = useLocalSearchParams<{ draftId?: string; repeatId?: string }>();
  const sourceId = draftId ?? repeatId ?? null;
  const source = useInitialData(useLiveDocument('bookings', sourceId));
  const lastBookings = useInitialData(useLastPostedBooking());
  const venuesQuery = useVenues();
  const now = useNow();
  const [bookingId] = useState(randomUUID);

  const venues = venuesQuery.data;
  if (!venues) return <DocumentState title="New booking" documentQuery={venuesQuery} skeleton="form" />;
  const [firstVenue] = venues;
  if (!firstVenue) return <NoVenueScreen />;
  const hasVenue = ({ venueId }: Booking) => venues.some(({ id }) => id === venueId);

  if (sourceId === null) {
    if (!lastBookings.data)
      return <DocumentState title="New booking" documentQuery={lastBookings} skeleton="form" />;
    const lastBooking = lastBookings.data?.find(hasVenue);
    const values = lastBooking
      ? buildPrefilledValues(lastBooking, bookingId, now)
      : buildBlankValues({ bookingId, venueId: firstVenue.id }, now);
    return <BookingForm venues={venues} initialValues={values} />;
  }
  if (!source.data) return <DocumentState title="New booking" documentQuery={source} skeleton="form" />;
  if (draftId === undefined) {
    const values = buildRepeatValues(source.data, bookingId, getLondonDate(now));
    // An empty `venueId` makes the form ask for a venue in place of a removed one.
    const venueId = hasVenue(source.data) ? values.venueId : '';
    return <BookingForm venues={venues} initialValues={{ ...values, venueId }} repeatId={repeatId} />;
  }
  if (source.data.status !== 'draft') return <Redirect href={`/client/booking/${draftId}`} />;
  return <BookingForm venues={venues} initialValues={buildDraftValues(source.data)} isSavedDraft />;
}
