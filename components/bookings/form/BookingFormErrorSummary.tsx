import { useFormState } from 'react-hook-form';

import type { BookingFormValues } from '../../../domain/bookings/contracts';
import { FieldError } from '../../shared/forms/Field';

const FIELD_LABELS: [keyof BookingFormValues, string][] = [
  ['venueId', 'the venue'],
  ['schedule', 'the dates and times'],
  ['rate', 'the rate'],
  ['duties', 'the duties'],
  ['dressCode', 'the dress code'],
  ['notes', 'the notes'],
];

/** Names the invalid fields beside the submit button, because they may be scrolled out of view. */
export function BookingFormErrorSummary() {
  const { errors } = useFormState<BookingFormValues>();
  const labels = FIELD_LABELS.filter(([name]) => errors[name]).map(([, label]) => label);
  if (labels.length === 0) return null;
  return <FieldError message={`Check ${labels.join(', and ')}.`} />;
}
