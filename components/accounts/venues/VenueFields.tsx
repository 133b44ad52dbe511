import { Controller } from 'react-hook-form';

import { VENUE_TYPE_LABELS, VENUE_TYPES } from '../../../domain/accounts/venue';
import type { VenueForm } from '../../../hooks/accounts/use-venue-form';
import { ChipSelect } from '../../shared/controls/ChipSelect';
import { Field } from '../../shared/forms/Field';
import { FormTextField } from '../../shared/forms/FormTextField';
import { INPUT_PRESETS, TextField } from '../../shared/forms/TextField';
import { Card } from '../../shared/layout/Card';
import { getNextFieldProps } from '../next-field';
import { VenueAccessFields } from './VenueAccessFields';
import { VenuePinCard } from './VenuePinCard';

export function VenueFields({ venueForm }: { venueForm: VenueForm }) {
  const { form, postcodeQuery, resetPinForPostcode } = venueForm;
  const { control } = form;
  return (
    <>
      <Card>
        <FormTextField
          {...getNextFieldProps(form, 'address')}
          control={control}
          name="name"
          label="Venue name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <Field label="Kind of venue">
              <ChipSelect
                label="Kind of venue"
                options={VENUE_TYPES}
                getLabel={(type) => VENUE_TYPE_LABELS[type]}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      </Card>
      <Card>
        <FormTextField
          {...INPUT_PRESETS.street}
          {...getNextFieldProps(form, 'town')}
          control={control}
          name="address"
          label="Street address"
        />
        <FormTextField
          {...INPUT_PRESETS.town}
          {...getNextFieldProps(form, 'postcode')}
          control={control}
          name="town"
          label="Town or area"
          hint="Job cards show it. In a city, give the neighbourhood."
        />
        <Controller
          control={control}
          name="postcode"
          render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
            <TextField
              {...INPUT_PRESETS.postcode}
              ref={ref}
              label="Postcode"
              hint={
                postcodeQuery.isFetching
                  ? 'Finding it on the map…'
                  : postcodeQuery.position && 'Check the pin below.'
              }
              error={fieldState.error?.message ?? postcodeQuery.errorMessage}
              returnKeyType="done"
              value={value}
              onBlur={onBlur}
              onChangeText={(text) => {
                resetPinForPostcode(text);
                onChange(text);
              }}
            />
          )}
        />
      </Card>
      <VenuePinCard venueForm={venueForm} />
      <VenueAccessFields form={form} />
    </>
  );
}
