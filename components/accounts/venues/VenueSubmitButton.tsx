import { useFormState } from 'react-hook-form';

import type { VenueValues } from '../../../domain/accounts/contracts';
import type { VenueForm } from '../../../hooks/accounts/use-venue-form';
import { Button } from '../../shared/controls/Button';
import { FieldError } from '../../shared/forms/Field';

interface VenueSubmitButtonProps {
  venueForm: VenueForm;
  label: string;
  isSaving?: boolean;
  onSubmit: (values: VenueValues) => void;
}

/** The pin's error is shown here, because the pin has no input that a failed submit could scroll to. */
export function VenueSubmitButton({ venueForm, label, isSaving = false, onSubmit }: VenueSubmitButtonProps) {
  const { errors } = useFormState({ control: venueForm.form.control });
  return (
    <>
      <FieldError message={errors.pin?.message} />
      <Button
        label={label}
        offlineLabel="Can’t save a venue offline"
        isLoading={isSaving || venueForm.postcodeQuery.isFetching}
        onPress={venueForm.createSubmitHandler(onSubmit)}
      />
    </>
  );
}
