import type { UseFormReturn } from 'react-hook-form';

import type { BusinessValues } from '../../domain/accounts/contracts';
import { FormTextField } from '../shared/forms/FormTextField';
import { INPUT_PRESETS } from '../shared/forms/TextField';
import { getNextFieldProps } from './next-field';

interface BusinessFieldsProps {
  form: UseFormReturn<BusinessValues>;
  /** Called by the return key of the group's last field. */
  onDone: () => void;
}

export function BusinessNameField({ form, onDone }: BusinessFieldsProps) {
  return (
    <FormTextField
      control={form.control}
      name="businessName"
      label="Business name"
      hint="As it should appear on invoices."
      autoComplete="organization"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={onDone}
    />
  );
}

export function ContactFields({ form, onDone }: BusinessFieldsProps) {
  return (
    <>
      <FormTextField
        {...INPUT_PRESETS.name}
        {...getNextFieldProps(form, 'phone')}
        control={form.control}
        name="contactName"
        label="Contact name"
      />
      <FormTextField
        {...INPUT_PRESETS.phone}
        control={form.control}
        name="phone"
        label="Phone"
        hint="Only the recruitment team sees this."
        returnKeyType="done"
        onSubmitEditing={onDone}
      />
    </>
  );
}

export function BillingFields({ form, onDone }: BusinessFieldsProps) {
  return (
    <>
      <FormTextField
        {...INPUT_PRESETS.email}
        {...getNextFieldProps(form, 'billingAddress')}
        control={form.control}
        name="billingEmail"
        label="Billing email"
      />
      <FormTextField
        {...INPUT_PRESETS.street}
        {...getNextFieldProps(form, 'billingTown')}
        control={form.control}
        name="billingAddress"
        label="Billing address"
      />
      <FormTextField
        {...INPUT_PRESETS.town}
        {...getNextFieldProps(form, 'billingPostcode')}
        control={form.control}
        name="billingTown"
        label="Town or city"
      />
      <FormTextField
        {...INPUT_PRESETS.postcode}
        control={form.control}
        name="billingPostcode"
        label="Billing postcode"
        returnKeyType="done"
        onSubmitEditing={onDone}
      />
    </>
  );
}
