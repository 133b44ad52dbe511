import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useController, useWatch } from 'react-hook-form';

import { MAX_SHIFT_HOURS } from '../../../domain/core/limits';
import { formatPence } from '../../../domain/core/money';
import { formatHours } from '../../../domain/core/text/format-text';
import { correctShiftContract, MAX_CORRECTED_BREAK_MINS } from '../../../domain/shifts/contracts';
import { calculateShiftPay } from '../../../domain/shifts/payable-period';
import type { Shift } from '../../../domain/shifts/shift';
import { useCorrectShift } from '../../../hooks/shifts/use-disputes';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { Button } from '../../shared/controls/Button';
import { Stepper } from '../../shared/controls/Stepper';
import { DiscardGuard } from '../../shared/forms/DiscardGuard';
import { FormTextField } from '../../shared/forms/FormTextField';
import { Card } from '../../shared/layout/Card';
import { Divider } from '../../shared/layout/Divider';
import { ReceiptRow } from '../../shared/layout/ReceiptRow';
import { Notice } from '../../shared/states/Notice';
import { InstantField } from './InstantField';
import { getSuggestedPeriod } from './suggested-period';

const BREAK_STEP_MINS = 5;

export function CorrectionForm({ shift, onCancelShift }: { shift: Shift; onCancelShift: () => void }) {
  const correctShift = useCorrectShift();
  const { control, handleSubmit, formState } = useSchemaForm(correctShiftContract.schema, {
    shiftId: shift.id,
    ...getSuggestedPeriod(shift),
    note: '',
  });
  const [clockInAt, clockOutAt] = useWatch({ control, name: ['clockInAt', 'clockOutAt'] });
  const { value: breakMins, onChange: setBreakMins } = useController({ control, name: 'breakMins' }).field;
  const { hours, grossPence } = calculateShiftPay({ clockInAt, clockOutAt, breakMins }, shift.ratePence);
  return (
    <Card label="Times to pay">
      <InstantField control={control} name="clockInAt" label="Start" shiftDate={shift.date} />
      <InstantField control={control} name="clockOutAt" label="Finish" shiftDate={shift.date} />
      <Stepper
        label="Break"
        value={breakMins}
        min={0}
        max={MAX_CORRECTED_BREAK_MINS}
        step={BREAK_STEP_MINS}
        formatValue={(value) => `${value} min`}
        onChange={setBreakMins}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        hint="The chef and the venue can read this."
        placeholder="How you confirmed the times"
        multiline
      />
      <Divider />
      <ReceiptRow
        isTotal
        label={`${formatHours(hours)} at ${formatPence(shift.ratePence)}`}
        value={formatPence(grossPence)}
      />
      {hours === MAX_SHIFT_HOURS && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={`Pay stops at ${MAX_SHIFT_HOURS} hours a shift`}
          description="Any time beyond that isn’t paid. Check the start and finish dates."
        />
      )}
      {hours === 0 && <Notice tone="warning" icon={TriangleAlert} title="These times pay nothing" />}
      <Button
        label="Approve these times"
        offlineLabel="Reconnect to approve"
        isLoading={correctShift.isPending}
        onPress={handleSubmit((request) => correctShift.mutate(request))}
      />
      <Button
        label="Cancel the shift"
        variant="secondary"
        offlineLabel="Reconnect to cancel"
        onPress={onCancelShift}
      />
      <DiscardGuard hasChanges={formState.isDirty && !correctShift.isSuccess} />
    </Card>
  );
}
