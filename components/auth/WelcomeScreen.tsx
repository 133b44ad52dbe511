import { router } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Mail from 'lucide-react-native/icons/mail';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { View } from 'react-native';

import { requestCodeSchema, type SignUpRole } from '../../domain/auth/contracts';
import { useRequestCode } from '../../hooks/auth/use-auth';
import { useSchemaForm } from '../../hooks/ui/use-schema-form';
import { getRefusalReason } from '../../lib/callable-client';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/controls/Button';
import { ChoiceCard } from '../shared/controls/ChoiceCard';
import { FormTextField } from '../shared/forms/FormTextField';
import { INPUT_PRESETS } from '../shared/forms/TextField';
import { LegalLinks } from '../shared/LegalLinks';
import { ErrorNotice } from '../shared/states/Notice';
import { AuthLayout } from './AuthLayout';

export function WelcomeScreen() {
  const [role, setRole] = useState<SignUpRole>('chef');
  const { control, handleSubmit } = useSchemaForm(requestCodeSchema, { email: '' });
  const requestCode = useRequestCode();

  const submitEmail = handleSubmit((values) =>
    requestCode.mutate(values, {
      onSettled(_response, error) {
        // A timeout does not cancel the request, so a retry can find that a code has just been sent.
        if (error && getRefusalReason(error) !== 'code_resend_too_soon') return;
        requestCode.reset();
        router.navigate({
          pathname: '/verify-code',
          params: { email: requestCodeSchema.parse(values).email, role },
        });
      },
    }),
  );

  return (
    <AuthLayout
      headline={'Great kitchens.\nThe right chef.'}
      tagline="Temp and permanent chef work across the UK, paid weekly."
    >
      <AppText variant="heading" role="heading">
        Get started
      </AppText>
      <View role="radiogroup" aria-label="Account type" className="gap-3">
        <ChoiceCard
          icon={ChefHat}
          title="I’m a chef"
          description="Find shifts that fit me"
          isSelected={role === 'chef'}
          onPress={() => setRole('chef')}
        />
        <ChoiceCard
          icon={Store}
          title="I need chefs"
          description="Book for my venue"
          isSelected={role === 'client'}
          onPress={() => setRole('client')}
        />
      </View>
      <FormTextField
        {...INPUT_PRESETS.email}
        control={control}
        name="email"
        label="Email"
        icon={Mail}
        placeholder="you@example.com"
        returnKeyType="send"
        onSubmitEditing={() => void submitEmail()}
      />
      <ErrorNotice message={requestCode.errorMessage} />
      <Button
        label={requestCode.isError ? 'Try again' : 'Email me a code'}
        offlineLabel="Can't sign in offline"
        isLoading={requestCode.isPending}
        onPress={submitEmail}
      />
      <View className="-mb-2">
        <AppText variant="caption" color="textMuted" className="text-center">
          No password and no CV needed. By continuing, you agree to our terms.
        </AppText>
        <LegalLinks />
      </View>
    </AuthLayout>
  );
}
