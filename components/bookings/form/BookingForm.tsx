import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { isUserSuspended } from '../../../domain/accounts/user';
import type { Venue } from '../../../domain/accounts/venue';
import { createBookingFormSchema, type BookingFormValues } from '../../../domain/bookings/contracts';
import { formatBookingDates, formatBookingTimes } from '../../../domain/bookings/format-booking';
import { getLondonDate } from '../../../domain/core/london-time';
import { REFUSAL_MESSAGES } from '../../../domain/core/refusals';
import { useUser } from '../../../hooks/auth/use-session';
import {
  useDeleteBookingDraft,
  usePostBooking,
  useSaveBookingDraft,
} from '../../../hooks/bookings/use-booking-form';
import { useNow } from '../../../hooks/core/use-now';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { getRefusalReason } from '../../../lib/callable-client';
import { showToast } from '../../../stores/toast-store';
import { DeletionRequestNotice } from '../../accounts/deletion/DeletionRequestNotice';
import { SuspensionNotice } from '../../accounts/SuspensionNotice';
import { Button } from '../../shared/controls/Button';
import { DiscardGuard } from '../../shared/forms/DiscardGuard';
import { Screen } from '../../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';
import { ErrorNotice } from '../../shared/states/Notice';
import { BookingDetailsCard } from './BookingDetailsCard';
import { BookingFormErrorSummary } from './BookingFormErrorSummary';
import { FormCostCard, FormCostTotal } from './FormCostEstimate';
import { MatchCountNotice } from './MatchCountNotice';
import { RateCard } from './RateCard';
import { RoleCard } from './RoleCard';
import { ScheduleCard } from './ScheduleCard';
import { UrgentSwitch } from './UrgentSwitch';
import { VenuePicker } from './VenuePicker';

const FIELDS_WITHOUT_RATE = ['venueId', 'schedule', 'duties', 'dressCode', 'notes'] as const;

interface BookingFormProps {
  venues: Venue[];
  initialValues: BookingFormValues;
  isSavedDraft?: boolean;
  /** The booking that this one repeats. Booking detail then offers to invite its chefs. */
  repeatId?: string;
}

export function BookingForm({ venues, initialValues, isSavedDraft = false, repeatId }: BookingFormProps) {
  const { bookingId } = initialValues;
  const now = useNow();
  const user = useUser();
  const isNarrowScreen = useIsNarrowScreen();
  const canPost = user.deletionRequestedAt === null && !isUserSuspended(user);
  const form = useSchemaForm<BookingFormValues>(createBookingFormSchema(now), initialValues);
  const { control, handleSubmit, formState } = form;
  const [venueId, level, schedule] = useWatch({ control, name: ['venueId', 'level', 'schedule'] });
  const venue = venues.find(({ id }) => id === venueId);

  const postMutation = usePostBooking();
  const saveDraftMutation = useSaveBookingDraft();
  const deleteDraftMutation = useDeleteBookingDraft();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const isDraftSettled = saveDraftMutation.isSuccess || deleteDraftMutation.isSuccess;

  // After a lost response the booking is live with the terms of the first request.
  const wasPostedEarlier = [postMutation, saveDraftMutation, deleteDraftMutation].some(
    ({ error }) => getRefusalReason(error) === 'booking_already_posted',
  );
  const isPosted = postMutation.isSuccess || wasPostedEarlier;

  useEffect(() => {
    if (wasPostedEarlier) showToast(REFUSAL_MESSAGES.booking_already_posted, 'danger');
    if (isPosted) router.replace(`/client/booking/${bookingId}${repeatId ? `?inviteFrom=${repeatId}` : ''}`);
    else if (isDraftSettled) navigateBack();
  }, [isPosted, wasPostedEarlier, isDraftSettled, bookingId, repeatId]);

  async function submitDraft() {
    const values = form.getValues();
    const rate = values.rate.trim();
    const isValid = await form.trigger(rate === '' ? FIELDS_WITHOUT_RATE : undefined);
    if (isValid) saveDraftMutation.mutate({ ...values, rate });
  }

  const saveDraftButton = (
    <Button
      label={isNarrowScreen ? 'Save' : 'Save draft'}
      accessibilityLabel="Save draft"
      offlineLabel="Offline"
      variant="text"
      isCompact
      className="-mr-3"
      isLoading={saveDraftMutation.isPending}
      isDisabled={postMutation.isPending}
      onPress={submitDraft}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen
        offlineMessage="Offline. Reconnect to post or save."
        header={
          <ScreenHeader
            title={isSavedDraft ? 'Draft booking' : 'New booking'}
            subtitle={`${formatBookingDates(schedule, getLondonDate(now))} · ${formatBookingTimes(schedule)}`}
            action={saveDraftButton}
          />
        }
        footer={
          <>
            <BookingFormErrorSummary />
            <ErrorNotice message={postMutation.errorMessage} />
            <FormCostTotal now={now}>
              <Button
                label="Post booking"
                offlineLabel="Can’t post offline"
                isLoading={postMutation.isPending}
                isDisabled={saveDraftMutation.isPending || !canPost}
                onPress={handleSubmit((values) => postMutation.mutate(values))}
              />
            </FormCostTotal>
          </>
        }
      >
        <ScrollContent>
          <SuspensionNotice />
          <DeletionRequestNotice />
          {(venues.length > 1 || !venue) && <VenuePicker venues={venues} />}
          <RoleCard />
          <RateCard
            renderNotice={(rate) => venue && <MatchCountNotice {...{ venueId, level, schedule, rate }} />}
          >
            <UrgentSwitch />
          </RateCard>
          <ScheduleCard now={now} />
          <BookingDetailsCard />
          <FormCostCard now={now} />
          {isSavedDraft && (
            <Button label="Delete draft" variant="text" icon={Trash} onPress={() => setIsDeleteOpen(true)} />
          )}
        </ScrollContent>
      </Screen>
      {isDeleteOpen && (
        <ConfirmDialog
          title="Delete this draft?"
          message="No chef has seen it. This can’t be undone."
          confirmLabel="Delete"
          cancelLabel="Keep draft"
          offlineLabel="Can’t delete offline"
          isDestructive
          isLoading={deleteDraftMutation.isPending}
          errorMessage={deleteDraftMutation.errorMessage}
          onCancel={() => setIsDeleteOpen(false)}
          onConfirm={() =>
            deleteDraftMutation.mutate({ bookingId }, { onSuccess: () => setIsDeleteOpen(false) })
          }
        />
      )}
      <DiscardGuard hasChanges={formState.isDirty && !isPosted && !isDraftSettled} />
    </FormProvider>
  );
}
