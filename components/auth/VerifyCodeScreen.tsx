import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  RESEND_INTERVAL_SECONDS,
  type SignUpRole,
} from '../../domain/auth/contracts';
import { SECOND_MS } from '../../domain/core/durations';
import { useRequestCode, useSignIn } from '../../hooks/auth/use-auth';
import { useNow } from '../../hooks/core/use-now';
import { getRefusalReason } from '../../lib/callable-client';
import { showToast } from '../../stores/toast-store';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/controls/Button';
import { FieldError } from '../shared/forms/Field';
import { navigateBack } from '../shared/layout/ScreenHeader';
import { AuthLayout } from './AuthLayout';
import { CodeInput } from './CodeInput';

function ResendButton({ email, onSent }: { email: string; onSent: () => void }) {
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const requestCode = useRequestCode();
  const remainingSeconds = RESEND_INTERVAL_SECONDS - Math.floor((now - sentAt) / SECOND_MS);
  function handleSent() {
    setSentAt(now);
    showToast('We’ve sent a new code');
    onSent();
  }
  return (
    <>
      <Button
        variant="text"
        isCompact
        label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
        isDisabled={remainingSeconds > 0}
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate({ email }, { onSuccess: handleSent })}
      />
      <FieldError message={requestCode.errorMessage} />
    </>
  );
}

function CodeForm({ email, role }: { email: string; role: SignUpRole }) {
  const [code, setCode] = useState('');
  const signIn = useSignIn();
  const isBusy = signIn.isPending || signIn.isSuccess;
  // `isRefused` disables the retry, because resending a refused code consumes another attempt.
  const isRefused = getRefusalReason(signIn.error) !== null;

  function changeCode(nextCode: string) {
    if (isBusy || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) signIn.mutate({ email, role, code: nextCode });
    else signIn.reset();
  }

  return (
    <AuthLayout
      headline="Check your email"
      tagline={`We’ve sent a code to ${email}.\nIt works for ${CODE_LIFETIME_MINUTES} minutes.`}
    >
      <AppText variant="heading" role="heading">
        Enter your code
      </AppText>
      <CodeInput code={code} hasError={isRefused} onChange={changeCode} />
      <FieldError message={signIn.errorMessage} />
      <Button
        label={signIn.isError && !isRefused ? 'Try again' : 'Sign in'}
        offlineLabel="Can't sign in offline"
        isDisabled={code.length < CODE_LENGTH || isRefused}
        isLoading={isBusy}
        onPress={() => signIn.mutate({ email, role, code })}
      />
      <View>
        <ResendButton email={email} onSent={() => changeCode('')} />
        <Button variant="text" isCompact label="Use a different email" onPress={navigateBack} />
      </View>
    </AuthLayout>
  );
}

export function VerifyCodeScreen() {
  const { email, role } = useLocalSearchParams<{ email?: string; role?: SignUpRole }>();
  return email && role ? <CodeForm email={email} role={role} /> : <Redirect href="/welcome" />;
}
