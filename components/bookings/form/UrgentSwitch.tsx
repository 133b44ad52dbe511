import { useController } from 'react-hook-form';

import type { BookingFormValues } from '../../../domain/bookings/contracts';
import { SwitchRow } from '../../shared/controls/SwitchRow';

/** Edits `urgent` of the enclosing form. */
export function UrgentSwitch() {
  const { value, onChange } = useController<BookingFormValues, 'urgent'>({ name: 'urgent' }).field;
  return (
    <SwitchRow
      label="Urgent"
      hint="Chefs are alerted day or night, and interviewed first."
      value={value}
      onChange={onChange}
    />
  );
}
