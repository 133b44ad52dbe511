import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { MAX_SHIFT_HOURS } from '../../../domain/core/limits';
import { formatPence } from '../../../domain/core/money';
import { formatHours } from '../../../domain/core/text/format-text';
import { isActiveWriteOff } from '../../../domain/pay/adjustment';
import { adjustPaidShiftSchema } from '../../../domain/pay/contracts';
import { calculateGrossPence } from '../../../domain/pay/pay';
import { buildPayLine } from '../../../domain/pay/pay-documents';
import type { Shift } from '../../../domain/shifts/shift';
import { useAdjustPaidShift, useShiftAdjustments } from '../../../hooks/pay/use-adjustments';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { Stepper } from '../../shared/controls/Stepper';
import { FormTextField } from '../../shared/forms/FormTextField';
import { ReceiptRow } from '../../shared/layout/ReceiptRow';
import { Sheet } from '../../shared/overlays/Sheet';
import { ErrorNotice } from '../../shared/states/Notice';

interface AdjustShiftSheetProps {
  shift: Shift;
  /** The stepper's initial value, such as the hours of clock events that arrived late. */
  suggestedHours?: number;
  onClose: () => void;
}

export function AdjustShiftSheet({ shift, suggestedHours, onClose }: AdjustShiftSheetProps) {
  const [id] = useState(randomUUID);
  // Fixed when the sheet opens: after a lost response the live shift already has the new hours.
  const [paidLine] = useState(() => buildPayLine(shift));
  const hasWriteOff = useShiftAdjustments(shift.id).data?.some(isActiveWriteOff);
  const adjustMutation = useAdjustPaidShift();
  const { control, handleSubmit, formState } = useSchemaForm(adjustPaidShiftSchema, {
    id,
    shiftId: shift.id,
    hours: suggestedHours ?? paidLine.hours,
    reason: '',
  });
  const { value: hours, onChange: setHours } = useController({ control, name: 'hours' }).field;
  const differencePence = calculateGrossPence(hours, shift.ratePence) - paidLine.grossPence;
  return (
    <Sheet
      title="Correct paid hours"
      onClose={onClose}
      hasChanges={formState.isDirty}
      footer={
        <>
          <ErrorNotice message={adjustMutation.errorMessage} />
          <Button
            label={differencePence === 0 ? 'Change the hours to save' : 'Save correction'}
            offlineLabel="Can’t save offline"
            isDisabled={differencePence === 0}
            isLoading={adjustMutation.isPending}
            onPress={handleSubmit((values) => adjustMutation.mutate(values, { onSuccess: onClose }))}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        The difference goes on the chef’s next statement and the venue’s next invoice. Both see your reason.
      </AppText>
      <Stepper
        label="True hours"
        hint={`Was ${formatHours(paidLine.hours)}`}
        value={hours}
        min={0}
        max={MAX_SHIFT_HOURS}
        step={0.25}
        formatValue={formatHours}
        onChange={setHours}
      />
      <ReceiptRow
        label="Change in gross pay"
        value={`${differencePence > 0 ? '+' : ''}${formatPence(differencePence)}`}
        isTotal
      />
      {hasWriteOff && (
        <AppText variant="caption" color="textSecondary">
          A reduction was written off, so that side’s change is measured from what was actually paid or
          billed.
        </AppText>
      )}
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="For example, stayed to close the kitchen"
        multiline
      />
    </Sheet>
  );
}
