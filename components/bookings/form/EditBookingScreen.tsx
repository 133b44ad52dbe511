import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';

import type { Booking } from '../../../domain/bookings/booking';
import { canRaiseRate } from '../../../domain/bookings/booking-state';
import { createEditBookingFormSchema, type EditBookingValues } from '../../../domain/bookings/contracts';
import { formatBookingSummary } from '../../../domain/bookings/format-booking';
import { formatPence } from '../../../domain/core/money';
import { useEditBooking } from '../../../hooks/bookings/use-bookings';
import { useInitialData } from '../../../hooks/core/use-initial-data';
import { useLiveDocument } from '../../../hooks/core/use-live-document';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { DiscardGuard } from '../../shared/forms/DiscardGuard';
import { Card } from '../../shared/layout/Card';
import { DetailRow } from '../../shared/layout/DetailRow';
import { Screen } from '../../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { DocumentState } from '../../shared/states/DocumentState';
import { ErrorNotice } from '../../shared/states/Notice';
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
