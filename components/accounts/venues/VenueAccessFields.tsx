import type { UseFormReturn } from 'react-hook-form';

import type { VenueValues } from '../../../domain/accounts/contracts';
import { AppText } from '../../shared/AppText';
import { FormTextField } from '../../shared/forms/FormTextField';
import { INPUT_PRESETS } from '../../shared/forms/TextField';
import { Card } from '../../shared/layout/Card';
import { getNextFieldProps } from '../next-field';

export function VenueAccessFields({ form }: { form: UseFormReturn<VenueValues> }) {
  return (
    <Card label="Getting in (optional)">
      <AppText variant="caption" color="textSecondary">
        Only chefs with an upcoming shift here, and our team, can see these.
      </AppText>
      <FormTextField
        {...INPUT_PRESETS.name}
        {...getNextFieldProps(form, 'access.contactPhone')}
        control={form.control}
        name="access.contactName"
        label="Who to ask for"
      />
      <FormTextField
        {...INPUT_PRESETS.phone}
        {...getNextFieldProps(form, 'access.entryInstructions')}
        control={form.control}
        name="access.contactPhone"
        label="Number to ring on the day"
      />
      <FormTextField
        control={form.control}
        name="access.entryInstructions"
        label="How to get in"
        placeholder="For example: green door in the mews. Ring twice."
        multiline
      />
    </Card>
  );
}
