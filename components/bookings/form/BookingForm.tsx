import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { Controller, FormProvider, useWatch } from 'react-hook-form';

import type { Venue } from '../../../domain/accounts/venue';
import { createBookingFormSchema, type BookingFormValues } from '../../../domain/bookings/contracts';
import { useUser } from '../../../hooks/auth/use-session';
import {
  useDeleteBookingDraft,
  usePostBooking,
  useSaveBookingDraft,
} from '../../../hooks/bookings/use-bookings';
import { useNow } from '../../../hooks/core/use-now';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { DeletionRequestNotice } from '../../accounts/deletion/DeletionRequestNotice';
import { Button } from '../../shared/controls/Button';
import { SwitchRow } from '../../shared/controls/SwitchRow';
import { DiscardGuard } from '../../shared/forms/DiscardGuard';
import { Card } from '../../shared/layout/Card';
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
import { VenuePicker } from './VenuePicker';

interface BookingFormProps {
  venues: Venue[];
  initialValues: BookingFormValues;
  isSavedDraft?: boolean;
}

export function BookingForm({ venues, initialValues, isSavedDraft = false }: BookingFormProps) {
  const { bookingId } = initialValues;
  const now = useNow();
  const hasRequestedDeletion = useUser().deletionRequestedAt !== null;
  const form = useSchemaForm<BookingFormValues>(createBookingFormSchema(now), initialValues);
  const { control, handleSubmit, formState } = form;
  const [venueId, level, type] = useWatch({ control, name: ['venueId', 'level', 'schedule.type'] });
  const venue = venues.find(({ id }) => id === venueId);

  const post = usePostBooking();
  const saveDraft = useSaveBookingDraft();
  const deleteDraft = useDeleteBookingDraft();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const isDraftSettled = saveDraft.isSuccess || deleteDraft.isSuccess;

  useEffect(() => {
    if (post.isSuccess) router.replace(`/client/booking/${bookingId}`);
    else if (isDraftSettled) navigateBack();
  }, [post.isSuccess, isDraftSettled, bookingId]);

  const saveDraftButton = (
    <Button
      label="Save draft"
      offlineLabel="Offline"
      variant="text"
      isCompact
      className="-mr-3"
      isLoading={saveDraft.isPending}
      isDisabled={post.isPending}
      onPress={handleSubmit((values) => saveDraft.mutate(values))}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen
        offlineMessage="Offline. Reconnect to post or save."
        header={
          <ScreenHeader
            title={isSavedDraft ? 'Draft booking' : 'New booking'}
            subtitle={venue?.name}
            action={saveDraftButton}
          />
        }
        footer={
          <>
            <BookingFormErrorSummary />
            <ErrorNotice message={post.errorMessage} />
            <FormCostTotal now={now}>
              <Button
                label="Post booking"
                offlineLabel="Can’t post offline"
                isLoading={post.isPending}
                isDisabled={saveDraft.isPending || hasRequestedDeletion}
                onPress={handleSubmit((values) => post.mutate(values))}
              />
            </FormCostTotal>
          </>
        }
      >
        <ScrollContent>
          <DeletionRequestNotice />
          {(venues.length > 1 || !venue) && <VenuePicker venues={venues} />}
          <RoleCard />
          <ScheduleCard now={now} />
          <RateCard
            renderNotice={(rate) => venue && <MatchCountNotice {...{ venueId, level, type, rate }} />}
          />
          <Card>
            <Controller
              control={control}
              name="urgent"
              render={({ field: { value, onChange } }) => (
                <SwitchRow
                  label="Urgent"
                  hint="We flag it to chefs, and interview its applicants first."
                  value={value}
                  onChange={onChange}
                />
              )}
            />
          </Card>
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
          isLoading={deleteDraft.isPending}
          errorMessage={deleteDraft.errorMessage}
          onCancel={() => setIsDeleteOpen(false)}
          onConfirm={() => deleteDraft.mutate({ bookingId }, { onSuccess: () => setIsDeleteOpen(false) })}
        />
      )}
      <DiscardGuard hasChanges={formState.isDirty && !post.isSuccess && !isDraftSettled} />
    </FormProvider>
  );
}
