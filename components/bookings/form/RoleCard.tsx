import { useController } from 'react-hook-form';

import { MAX_CHEF_COUNT, MIN_CHEF_COUNT } from '../../../domain/bookings/booking-limits';
import type { BookingFormValues } from '../../../domain/bookings/contracts';
import { CHEF_LEVELS, LEVEL_SHORT_LABELS } from '../../../domain/core/levels';
import { ChipSelect } from '../../shared/controls/ChipSelect';
import { Stepper } from '../../shared/controls/Stepper';
import { Card } from '../../shared/layout/Card';

export function RoleCard() {
  const level = useController<BookingFormValues, 'level'>({ name: 'level' }).field;
  const chefsNeeded = useController<BookingFormValues, 'chefsNeeded'>({ name: 'chefsNeeded' }).field;
  return (
    <Card label="Who do you need?">
      <ChipSelect
        label="Level"
        isJustified
        options={CHEF_LEVELS}
        getLabel={(option) => LEVEL_SHORT_LABELS[option]}
        value={level.value}
        onChange={level.onChange}
      />
      <Stepper
        label="Number of chefs"
        min={MIN_CHEF_COUNT}
        max={MAX_CHEF_COUNT}
        value={chefsNeeded.value}
        onChange={chefsNeeded.onChange}
      />
    </Card>
  );
}
