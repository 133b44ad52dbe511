import Mail from 'lucide-react-native/icons/mail';

import { grantRecruiterSchema, type GrantOutcome } from '../../../domain/accounts/contracts';
import { useGrantRecruiter } from '../../../hooks/accounts/use-team';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { showToast } from '../../../stores/toast-store';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { FormTextField } from '../../shared/forms/FormTextField';
import { INPUT_PRESETS } from '../../shared/forms/TextField';
import { Sheet } from '../../shared/overlays/Sheet';
import { ErrorNotice } from '../../shared/states/Notice';

export function AddRecruiterSheet({ onClose }: { onClose: () => void }) {
  const { control, handleSubmit, formState, setError } = useSchemaForm(grantRecruiterSchema, { email: '' });
  const grantRecruiterMutation = useGrantRecruiter();

  function showOutcome(outcome: GrantOutcome) {
    if (outcome === 'already_recruiter') {
      setError('email', { message: 'That email is already on the team' });
      return;
    }
    if (outcome === 'added') showToast('Recruiter added and emailed');
    else showToast('Recruiter added, but our email didn’t send. Let them know.', 'danger');
    onClose();
  }

  const submitEmail = handleSubmit((values) =>
    grantRecruiterMutation.mutate(values, { onSuccess: showOutcome }),
  );
  return (
    <Sheet
      title="Add a recruiter"
      onClose={onClose}
      hasChanges={formState.isDirty}
      footer={
        <>
          <ErrorNotice message={grantRecruiterMutation.errorMessage} />
          <Button
            label="Give staff access"
            offlineLabel="Can’t add offline"
            isLoading={grantRecruiterMutation.isPending}
            onPress={submitEmail}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        They’ll be able to see chefs’ documents and run pay. They sign in with a code sent to this address, so
        check it carefully.
      </AppText>
      <FormTextField
        {...INPUT_PRESETS.email}
        autoComplete="off"
        control={control}
        name="email"
        label="Work email"
        icon={Mail}
        hint="It can’t already have a chef or client account."
        returnKeyType="done"
      />
    </Sheet>
  );
}
