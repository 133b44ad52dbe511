import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import type { UseFormReturn } from 'react-hook-form';

import type { PersonalDetailsInput } from '../../../domain/chefs/contracts';
import { FormTextField } from '../../shared/forms/FormTextField';
import { INPUT_PRESETS } from '../../shared/forms/TextField';
import { Card } from '../../shared/layout/Card';

export function PersonalDetailsFields({ form }: { form: UseFormReturn<PersonalDetailsInput> }) {
  return (
    <Card>
      <FormTextField
        {...INPUT_PRESETS.name}
        control={form.control}
        name="fullName"
        label="Full name"
        icon={User}
        hint="As on your right-to-work document. Venues see your first name and last initial."
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        {...INPUT_PRESETS.phone}
        control={form.control}
        name="phone"
        label="Phone number"
        icon={Phone}
        hint="We call this number for interviews."
        returnKeyType="done"
      />
    </Card>
  );
}
