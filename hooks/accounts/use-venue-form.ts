import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { venueSchema, type VenueValues } from '../../domain/accounts/contracts';
import { EMPTY_VENUE_ACCESS } from '../../domain/accounts/venue';
import type { Position } from '../../domain/core/geo';
import { parsePostcode } from '../../domain/core/postcode';
import { REFUSAL_MESSAGES } from '../../domain/core/refusals';
import { usePostcodePosition } from '../core/use-postcode-position';
import { useSchemaForm } from '../ui/use-schema-form';

export function buildEmptyVenueValues(): VenueValues {
  return {
    id: randomUUID(),
    name: '',
    type: 'restaurant',
    address: '',
    town: '',
    postcode: '',
    pin: null,
    access: EMPTY_VENUE_ACCESS,
  };
}

/** A venue form with its postcode lookup. The form keeps the `defaultValues` of its first render. */
export function useVenueForm(defaultValues: VenueValues) {
  const form = useSchemaForm(venueSchema, defaultValues);
  const [postcode, pin] = useWatch({ control: form.control, name: ['postcode', 'pin'] });
  const postcodeQuery = usePostcodePosition(postcode);
  const isPinConfirmationRequired = pin === null && postcodeQuery.position?.precision !== 'unit';

  function setPin(position: Position | null): void {
    const nextPin = position && { lat: position.lat, lng: position.lng };
    form.setValue('pin', nextPin, { shouldDirty: true, shouldValidate: true });
  }

  /** Clears `pin` when the postcode changes, and restores the saved `pin` for the saved postcode. */
  function resetPinForPostcode(text: string): void {
    const nextPostcode = parsePostcode(text);
    if (nextPostcode === parsePostcode(postcode)) return;
    const savedValues = form.formState.defaultValues;
    if (nextPostcode === parsePostcode(savedValues?.postcode ?? '')) form.resetField('pin');
    else setPin(null);
  }

  /** Returns a submit handler that calls `onValid` once the venue has a usable position. */
  function createSubmitHandler(onValid: (values: VenueValues) => void) {
    return form.handleSubmit((values) => {
      if (!postcodeQuery.position) {
        form.setFocus('postcode');
        void postcodeQuery.retry();
      } else if (isPinConfirmationRequired) {
        // The keyboard would cover the pin.
        Keyboard.dismiss();
        form.setError('pin', { message: REFUSAL_MESSAGES.venue_pin_unconfirmed });
      } else {
        onValid(values);
      }
    });
  }

  return {
    form,
    postcodeQuery,
    pin,
    isPinConfirmationRequired,
    setPin,
    resetPinForPostcode,
    createSubmitHandler,
  };
}

export type VenueForm = ReturnType<typeof useVenueForm>;
