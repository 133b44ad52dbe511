import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import * as z from 'zod';

import {
  bankDetailsSchema,
  documentPhotoSchema,
  experienceSchema,
  personalDetailsSchema,
  type ExperienceInput,
  type PersonalDetailsInput,
} from '../../../domain/chefs/contracts';
import { matchPreferencesSchema, type MatchPreferenceValues } from '../../../domain/matching/contracts';
import { useSetupDraftSync, useStoredSetupDraft } from '../../../hooks/accounts/use-setup-draft';
import { useCompleteChefSetup, usePostcodeCheck } from '../../../hooks/chefs/use-profile-changes';
import { useIsOnline } from '../../../hooks/core/use-connectivity';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { getErrorMessage, getRefusalReason } from '../../../lib/callable-client';
import { MatchPreferenceFields } from '../../matching/MatchPreferenceFields';
import { Button } from '../../shared/controls/Button';
import { FieldError } from '../../shared/forms/Field';
import { LeaveSetupDialog } from '../../shared/forms/LeaveSetupDialog';
import { StepScreen } from '../../shared/forms/StepScreen';
import { Card } from '../../shared/layout/Card';
import { ErrorNotice } from '../../shared/states/Notice';
import { BankDetailsFields, EMPTY_BANK_DETAILS } from './BankDetailsFields';
import { ExperienceFields } from './ExperienceFields';
import { PersonalDetailsFields } from './PersonalDetailsFields';
import { RIGHT_TO_WORK_GUIDANCE, RightToWorkFields } from './RightToWorkFields';

const STEP_NAMES = ['details', 'experience', 'preferences', 'rightToWork', 'bankDetails'] as const;
type StepName = (typeof STEP_NAMES)[number];

const STEP_TEXTS: Record<StepName, { heading: string; description: string }> = {
  details: {
    heading: 'About you',
    description: 'No CV needed. Five short steps and your profile does the talking.',
  },
  experience: { heading: 'Your cooking', description: 'This is what venues see when you apply.' },
  preferences: {
    heading: 'What you’re looking for',
    description: 'We match jobs to your answers, which you can change at any time.',
  },
  rightToWork: { heading: 'Your right to work', description: RIGHT_TO_WORK_GUIDANCE },
  bankDetails: {
    heading: 'Getting paid',
    description: 'We pay you weekly into a UK bank account, with holiday pay on top.',
  },
};

const preferencesFormSchema = z.object({ preferences: matchPreferencesSchema });

/** The answers that survive a restart. The photo and the bank details are never stored on the phone. */
interface ChefSetupDraft {
  stepName: StepName;
  details: PersonalDetailsInput;
  experience: Partial<ExperienceInput>;
  preferences: MatchPreferenceValues;
}

const EMPTY_DRAFT: ChefSetupDraft = {
  stepName: 'details',
  details: { fullName: '', phone: '' },
  experience: { cuisines: [], skills: [] },
  preferences: { postcode: '', radiusKm: 15, minRate: '£14.00', workTypes: ['temp'] },
};

function PreferenceFields({ control }: { control: Control<z.input<typeof preferencesFormSchema>> }) {
  const { field, formState } = useController({ control, name: 'preferences' });
  return (
    <Card>
      <MatchPreferenceFields
        values={field.value}
        errors={formState.errors.preferences ?? {}}
        onChange={field.onChange}
      />
    </Card>
  );
}

/** Each step has its own form, held here so that it keeps its values while another step shows. */
function ChefSetupSteps({ draft }: { draft: ChefSetupDraft }) {
  const forms = {
    details: useSchemaForm(personalDetailsSchema, draft.details),
    experience: useSchemaForm<ExperienceInput>(experienceSchema, draft.experience),
    preferences: useSchemaForm(preferencesFormSchema, { preferences: draft.preferences }),
    rightToWork: useSchemaForm(documentPhotoSchema, {}),
    bankDetails: useSchemaForm(bankDetailsSchema, EMPTY_BANK_DETAILS),
  };
  const [stepName, setStepName] = useState(draft.stepName);
  useSetupDraftSync({
    // After a restart the photo is missing, so setup resumes no later than its step.
    stepName: stepName === 'bankDetails' ? 'rightToWork' : stepName,
    details: useWatch({ control: forms.details.control }),
    experience: useWatch({ control: forms.experience.control }),
    preferences: useWatch({ control: forms.preferences.control, name: 'preferences' }),
  });
  const isOnline = useIsOnline();
  const postcodeCheck = usePostcodeCheck();
  const [isLeaving, setIsLeaving] = useState(false);
  const completeSetupMutation = useCompleteChefSetup();
  const isSubmitting = completeSetupMutation.isPending || completeSetupMutation.isSuccess;
  // The experience step is taller than the screen, so the footer repeats its first error.
  const { level, cuisines, skills } = forms.experience.formState.errors;
  const experienceError = level ?? cuisines ?? skills;
  const stepIndex = STEP_NAMES.indexOf(stepName);
  const nextStepName = STEP_NAMES[stepIndex + 1];

  function showStep(name: StepName) {
    completeSetupMutation.reset();
    postcodeCheck.reset();
    setStepName(name);
  }

  function showRefusedField(error: unknown) {
    const reason = getRefusalReason(error);
    const fieldError = { message: getErrorMessage(error) };
    if (reason === 'postcode_not_found') {
      forms.preferences.setError('preferences.postcode', fieldError);
      showStep('preferences');
    } else if (reason === 'document_not_jpeg') {
      forms.rightToWork.setError('photo', fieldError);
      showStep('rightToWork');
    }
  }

  /** When the postcode cannot be checked now, setup continues and `completeChefSetup` checks it. */
  function leaveStep(nextName: StepName) {
    if (stepName !== 'preferences' || !isOnline) return showStep(nextName);
    postcodeCheck.mutate(
      { postcode: forms.preferences.getValues('preferences.postcode') },
      {
        onSettled: (_position, error) =>
          getRefusalReason(error) === 'postcode_not_found' ? showRefusedField(error) : showStep(nextName),
      },
    );
  }

  function submitSetup() {
    const request = {
      details: forms.details.getValues(),
      experience: forms.experience.getValues(),
      preferences: forms.preferences.getValues('preferences'),
      rightToWork: forms.rightToWork.getValues(),
      bankDetails: forms.bankDetails.getValues(),
    };
    completeSetupMutation.mutate(request, { onError: showRefusedField });
  }

  function showPreviousStep() {
    if (isSubmitting) return;
    const previousStepName = STEP_NAMES[stepIndex - 1];
    if (previousStepName) showStep(previousStepName);
    else setIsLeaving(true);
  }

  return (
    <StepScreen
      {...STEP_TEXTS[stepName]}
      title="Set up your profile"
      stepNumber={stepIndex + 1}
      stepCount={STEP_NAMES.length}
      onBack={showPreviousStep}
      footer={
        nextStepName ? (
          <>
            {stepName === 'experience' && <FieldError message={experienceError?.message} />}
            <Button
              label="Continue"
              isLoading={postcodeCheck.isPending}
              onPress={forms[stepName].handleSubmit(() => leaveStep(nextStepName))}
            />
          </>
        ) : (
          <>
            <ErrorNotice message={completeSetupMutation.errorMessage} />
            <Button
              label="Submit for verification"
              offlineLabel="Can’t submit offline"
              isLoading={isSubmitting}
              onPress={forms[stepName].handleSubmit(submitSetup)}
            />
          </>
        )
      }
    >
      {stepName === 'details' && <PersonalDetailsFields form={forms.details} />}
      {stepName === 'experience' && <ExperienceFields control={forms.experience.control} />}
      {stepName === 'preferences' && <PreferenceFields control={forms.preferences.control} />}
      {stepName === 'rightToWork' && <RightToWorkFields control={forms.rightToWork.control} />}
      {stepName === 'bankDetails' && <BankDetailsFields form={forms.bankDetails} />}
      {isLeaving && <LeaveSetupDialog onCancel={() => setIsLeaving(false)} />}
    </StepScreen>
  );
}

export function ChefSetupScreen() {
  const draft = useStoredSetupDraft<ChefSetupDraft>();
  return draft === undefined ? null : <ChefSetupSteps draft={draft ?? EMPTY_DRAFT} />;
}
