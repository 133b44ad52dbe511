import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { useChefProfile } from '../../../hooks/chefs/use-chef-profile';
import { Button } from '../../shared/controls/Button';
import { DiscardGuard } from '../../shared/forms/DiscardGuard';
import { Screen } from '../../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';
import { DocumentState } from '../../shared/states/DocumentState';
import { ErrorNotice } from '../../shared/states/Notice';

export interface ProfileFormProps {
  title: string;
  profile: ChefProfile;
}

/** Mounts `Form` once the profile has loaded, so that its default values are the saved ones. */
export function ProfileFormLoader({ title, Form }: { title: string; Form: ComponentType<ProfileFormProps> }) {
  const profile = useChefProfile();
  return profile.data ? (
    <Form title={title} profile={profile.data} />
  ) : (
    <DocumentState title={title} documentQuery={profile} skeleton="form" />
  );
}

interface ProfileEditorProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  saveState: { isPending: boolean; isSuccess: boolean; errorMessage: string | null };
  onSave: (values: Values) => void;
  /** When it returns true, saving asks for confirmation first. */
  requiresReverification?: (values: Values) => boolean;
  children: ReactNode;
}

/** The screen around one part of the profile. It goes back after a save. */
export function ProfileEditor<Values extends FieldValues>({
  title,
  form,
  saveState: { isPending, isSuccess, errorMessage },
  onSave,
  requiresReverification,
  children,
}: ProfileEditorProps<Values>) {
  const { isDirty } = useFormState({ control: form.control });
  const [unconfirmedValues, setUnconfirmedValues] = useState<Values | null>(null);
  useEffect(() => {
    if (isSuccess) navigateBack();
  }, [isSuccess]);

  const submitForm = form.handleSubmit((values) =>
    requiresReverification?.(values) ? setUnconfirmedValues(values) : onSave(values),
  );

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button
            label="Save"
            offlineLabel="Can’t save offline"
            isDisabled={!isDirty}
            isLoading={isPending || isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>{children}</ScrollContent>
      <DiscardGuard hasChanges={isDirty && !isSuccess} />
      {unconfirmedValues && (
        <ConfirmDialog
          title="We’ll verify you again"
          message="You can’t apply for jobs until our team has checked this change. You keep the shifts you already have."
          confirmLabel="Save and resubmit"
          offlineLabel="Can’t save offline"
          onCancel={() => setUnconfirmedValues(null)}
          onConfirm={() => {
            setUnconfirmedValues(null);
            onSave(unconfirmedValues);
          }}
        />
      )}
    </Screen>
  );
}
