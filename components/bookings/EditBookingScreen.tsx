import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';

import { canRaiseRate } from '../../domain/booking-state';
import { createEditBookingFormSchema, type EditBookingValues } from '../../domain/callables/bookings';
import { formatBookingSummary } from '../../domain/format-booking';
import type { Booking } from '../../domain/models/booking';
import { formatPence } from '../../domain/money';
import { useEditBooking } from '../../hooks/use-bookings';
import { useInitialData } from '../../hooks/use-initial-data';
import { useLiveDocument } from '../../hooks/use-live-document';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { DetailRow } from '../shared/DetailRow';
import { DiscardGuard } from '../shared/DiscardGuard';
import { DocumentState } from '../shared/DocumentState';
import { ErrorNotice } from '../shared/Notice';
import { Screen } from '../shared/Screen';
import { navigateBack, ScreenHeader } from '../shared/ScreenHeader';
import { ScrollContent } from '../shared/ScrollContent';
import { BookingDetailsCard } from './BookingDetailsCard';
import { BookingFormErrorSummary } from './BookingFormErrorSummary';
import { MatchCountNotice } from './MatchCountNotice';
import { RateCard } from './RateCard';

function EditBookingForm({ booking }: { booking: Booking }) {
  const { id: bookingId, venueId, level, type, ratePence, duties, dressCode, notes } = booking;
  const form = useSchemaForm<EditBookingValues>(createEditBookingFormSchema(ratePence), {
    bookingId,
    rate: formatPence(ratePence),
    duties,
    dressCode,
    notes,
  });
  const edit = useEditBooking();

  useEffect(() => {
    if (edit.isSuccess) navigateBack();
  }, [edit.isSuccess]);

  return (
    <FormProvider {...form}>
      <Screen
        offlineMessage="Offline. Reconnect to save your changes."
        header={<ScreenHeader title="Edit booking" subtitle={formatBookingSummary(booking)} />}
        footer={
          <>
            <BookingFormErrorSummary />
            <ErrorNotice message={edit.errorMessage} />
            <Button
              label="Save changes"
              offlineLabel="Can’t save offline"
              isLoading={edit.isPending}
              onPress={form.handleSubmit((values) => edit.mutate(values))}
            />
          </>
        }
      >
        <ScrollContent>
          {canRaiseRate(booking) ? (
            <RateCard renderNotice={(rate) => <MatchCountNotice {...{ venueId, level, type, rate }} />} />
          ) : (
            <Card>
              <DetailRow
                icon={Lock}
                title={`${formatPence(ratePence)} an hour`}
                description="The rate is fixed once a chef is hired. We’ll tell your chefs if you change the details below."
              />
            </Card>
          )}
          <BookingDetailsCard />
          <AppText variant="caption" color="textMuted" className="px-4 text-center">
            To change the dates, times or role, post a new booking.
          </AppText>
        </ScrollContent>
      </Screen>
      <DiscardGuard hasChanges={form.formState.isDirty && !edit.isSuccess} />
    </FormProvider>
  );
}

export function EditBookingScreen() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const booking = useInitialData(useLiveDocument('bookings', bookingId));
  if (!booking.data) return <DocumentState title="Edit booking" live={booking} skeleton="form" />;
  return <EditBookingForm booking={booking.data} />;
}
