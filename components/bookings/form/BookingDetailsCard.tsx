import { useFormContext } from 'react-hook-form';

import type { EditBookingValues } from '../../../domain/bookings/contracts';
import { FormTextField } from '../../shared/forms/FormTextField';
import { Card } from '../../shared/layout/Card';

/** Edits the free-text fields of the enclosing form. */
export function BookingDetailsCard() {
  const { control, setFocus } = useFormContext<EditBookingValues>();
  return (
    <Card>
      <FormTextField
        control={control}
        name="duties"
        label="Duties"
        placeholder="Section, covers and style of food"
        multiline
      />
      <FormTextField
        control={control}
        name="dressCode"
        label="Dress code"
        placeholder="What to wear and bring"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('notes')}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Staff entrance, parking or meals"
        hint="All optional. Any chef can read them, so leave out door codes."
        multiline
      />
    </Card>
  );
}
