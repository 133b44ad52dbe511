import { rateShiftContract } from '../../../domain/shifts/contracts';
import type { Shift } from '../../../domain/shifts/shift';
import { useRateShift } from '../../../hooks/shifts/use-timesheets';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { FormTextField } from '../../shared/forms/FormTextField';
import { Sheet } from '../../shared/overlays/Sheet';
import { ErrorNotice } from '../../shared/states/Notice';
import { StarInput } from './StarInput';

export function RatingSheet({ shift, onClose }: { shift: Shift; onClose: () => void }) {
  const rateShift = useRateShift();
  const { control, handleSubmit, formState } = useSchemaForm(rateShiftContract.schema, {
    shiftId: shift.id,
    performance: 0,
    punctuality: 0,
    comment: '',
  });
  const submitRating = handleSubmit((request) => rateShift.mutate(request, { onSuccess: onClose }));
  return (
    <Sheet
      title={`Rate ${shift.chefName}`}
      onClose={onClose}
      hasChanges={formState.isDirty}
      footer={
        <>
          <ErrorNotice message={rateShift.errorMessage} />
          <Button
            label="Send rating"
            offlineLabel="Reconnect to rate"
            isLoading={rateShift.isPending}
            onPress={submitRating}
          />
        </>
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
    </Sheet>
  );
}
