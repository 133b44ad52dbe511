import { useState } from 'react';

import { rateShiftContract } from '../../domain/callables/shifts';
import type { Shift } from '../../domain/models/shift';
import { useSchemaForm } from '../../hooks/use-schema-form';
import { useRateShift } from '../../hooks/use-timesheets';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { ConfirmDialog } from '../shared/ConfirmDialog';
import { FormTextField } from '../shared/FormTextField';
import { ErrorNotice } from '../shared/Notice';
import { Sheet } from '../shared/Sheet';
import { StarInput } from './StarInput';

export function RatingSheet({ shift, onClose }: { shift: Shift; onClose: () => void }) {
  const rateShift = useRateShift();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, getValues } = useSchemaForm(rateShiftContract.schema, {
    shiftId: shift.id,
    performance: 0,
    punctuality: 0,
    comment: '',
  });
  const submitRating = handleSubmit((request) => rateShift.mutate(request, { onSuccess: onClose }));
  return (
    <Sheet
      title={`Rate ${shift.chefName}`}
      onClose={() => (getValues('comment') === '' ? onClose() : setIsConfirmingDiscard(true))}
      footer={
        <Button
          label="Send rating"
          offlineLabel="Reconnect to rate"
          isLoading={rateShift.isPending}
          onPress={submitRating}
        />
      }
    >
      <AppText color="textSecondary">
        You can rate a shift once. The chef sees your rating, and other venues see it without your name.
      </AppText>
      <StarInput control={control} name="performance" label="Performance" />
      <StarInput control={control} name="punctuality" label="Punctuality" />
      <FormTextField
        control={control}
        name="comment"
        label="Comment (optional)"
        placeholder="What were they like on the pass?"
        multiline
      />
      <ErrorNotice message={rateShift.errorMessage} />
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard your rating?"
          message="You can rate this shift later from Timesheets."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
