import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState } from 'react';
import { Controller, FormProvider } from 'react-hook-form';

import type { Booking } from '../../../domain/bookings/booking';
import { buildDraftValues } from '../../../domain/bookings/booking-form-values';
import { MAX_CHEF_COUNT, MIN_CHEF_COUNT } from '../../../domain/bookings/booking-limits';
import { canRaiseRate } from '../../../domain/bookings/booking-state';
import { createEditBookingFormSchema, type EditBookingValues } from '../../../domain/bookings/contracts';
import { formatBookingSummary } from '../../../domain/bookings/format-booking';
import { rateField } from '../../../domain/core/fields';
import { formatPence } from '../../../domain/core/money';
import { useEditBooking } from '../../../hooks/bookings/use-booking-form';
import { useInitialData } from '../../../hooks/core/use-initial-data';
import { useLiveDocument } from '../../../hooks/core/use-live-document';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { Stepper } from '../../shared/controls/Stepper';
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
import { RateRiseDialog } from './RateRiseDialog';
import { UrgentSwitch } from './UrgentSwitch';

function EditBookingForm({ booking }: { booking: Booking }) {
  const { id: bookingId, venueId, level, ratePence, chefsNeeded, urgent, duties, dressCode, notes } = booking;
  const { schedule } = buildDraftValues(booking);
  const form = useSchemaForm<EditBookingValues>(createEditBookingFormSchema(ratePence), {
    bookingId,
    rate: formatPence(ratePence),
    chefsNeeded,
    urgent,
    duties,
    dressCode,
    notes,
  });
  const editMutation = useEditBooking();
  const [rateRise, setRateRise] = useState<Pick<Booking, 'ratePence' | 'chefsNeeded'> | null>(null);

  function submitChanges(values: EditBookingValues) {
    const terms = { ratePence: rateField.parse(values.rate), chefsNeeded: values.chefsNeeded ?? chefsNeeded };
    if (terms.ratePence > ratePence) setRateRise(terms);
    else editMutation.mutate(values);
  }

  useEffect(() => {
    if (editMutation.isSuccess) navigateBack();
  }, [editMutation.isSuccess]);

  return (
    <FormProvider {...form}>
      <Screen
        offlineMessage="Offline. Reconnect to save your changes."
        header={<ScreenHeader title="Edit booking" subtitle={formatBookingSummary(booking)} />}
        footer={
          <>
            <BookingFormErrorSummary />
            <ErrorNotice message={editMutation.errorMessage} />
            <Button
              label="Save changes"
              offlineLabel="Can’t save offline"
              isLoading={editMutation.isPending}
              onPress={form.handleSubmit(submitChanges)}
            />
          </>
        }
      >
        <ScrollContent>
          <Card>
            <Controller
              control={form.control}
              name="chefsNeeded"
              render={({ field: { value = chefsNeeded, onChange } }) => (
                <Stepper
                  label="Number of chefs"
                  hint={booking.hiredCount > 0 ? `${booking.hiredCount} hired` : undefined}
                  min={Math.max(booking.hiredCount, MIN_CHEF_COUNT)}
                  max={MAX_CHEF_COUNT}
                  value={value}
                  onChange={onChange}
                />
              )}
            />
            <UrgentSwitch />
          </Card>
          {canRaiseRate(booking) ? (
            <RateCard renderNotice={(rate) => <MatchCountNotice {...{ venueId, level, schedule, rate }} />} />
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
      {rateRise && (
        <RateRiseDialog
          booking={booking}
          terms={rateRise}
          onCancel={() => setRateRise(null)}
          onConfirm={() => {
            setRateRise(null);
            editMutation.mutate(form.getValues());
          }}
        />
      )}
      <DiscardGuard hasChanges={form.formState.isDirty && !editMutation.isSuccess} />
    </FormProvider>
  );
}

export function EditBookingScreen() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const booking = useInitialData(useLiveDocument('bookings', bookingId));
  if (!booking.data) return <DocumentState title="Edit booking" documentQuery={booking} skeleton="form" />;
  return <EditBookingForm booking={booking.data} />;
}
