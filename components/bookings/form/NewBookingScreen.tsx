import { randomUUID } from 'expo-crypto';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';

import {
  buildBlankValues,
  buildDraftValues,
  buildRepeatValues,
} from '../../../domain/bookings/booking-form-values';
import { getLondonDate } from '../../../domain/core/london-time';
import { useVenues } from '../../../hooks/accounts/use-venues';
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

/** `draftId` opens a saved draft. `repeatId` prefills a new booking from an earlier one. */
export function NewBookingScreen() {
  const { draftId, repeatId } = useLocalSearchParams<{ draftId?: string; repeatId?: string }>();
  const sourceId = draftId ?? repeatId ?? null;
  const source = useInitialData(useLiveDocument('bookings', sourceId));
  const venues = useVenues();
  const now = useNow();
  const [bookingId] = useState(randomUUID);

  if (!venues.data) return <DocumentState title="New booking" live={venues} skeleton="form" />;
  if (sourceId !== null && !source.data)
    return <DocumentState title="New booking" live={source} skeleton="form" />;
  const [firstVenue] = venues.data;
  if (!firstVenue) return <NoVenueScreen />;

  if (!source.data) {
    const values = buildBlankValues({ bookingId, venueId: firstVenue.id }, now);
    return <BookingForm venues={venues.data} initialValues={values} />;
  }
  if (draftId === undefined) {
    const values = buildRepeatValues(source.data, bookingId, getLondonDate(now));
    // The earlier booking's venue may have been removed. The form then asks for one.
    const venueId = venues.data.find(({ id }) => id === values.venueId)?.id ?? '';
    return <BookingForm venues={venues.data} initialValues={{ ...values, venueId }} />;
  }
  if (source.data.status !== 'draft') return <Redirect href={`/client/booking/${draftId}`} />;
  return <BookingForm venues={venues.data} initialValues={buildDraftValues(source.data)} isSavedDraft />;
}
