import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { businessSchema, type BusinessValues, type VenueValues } from '../../domain/accounts/contracts';
import { useCompleteClientSetup } from '../../hooks/accounts/use-client';
import { useSetupDraftSync, useStoredSetupDraft } from '../../hooks/accounts/use-setup-draft';
import { buildEmptyVenueValues, useVenueForm } from '../../hooks/accounts/use-venue-form';
import { useUser } from '../../hooks/auth/use-session';
import { useSchemaForm } from '../../hooks/ui/use-schema-form';
import { Button } from '../shared/controls/Button';
import { LeaveSetupDialog } from '../shared/forms/LeaveSetupDialog';
import { StepScreen } from '../shared/forms/StepScreen';
import { Card } from '../shared/layout/Card';
import { BillingFields, BusinessNameField, ContactFields } from './BusinessFields';
import { HowItWorksCard } from './HowItWorksCard';
import { SetupVenuesStep } from './SetupVenuesStep';

const BUSINESS_STEPS = [
  {
    heading: 'What’s your business called?',
    description: 'Four short steps to your first booking.',
    Fields: BusinessNameField,
    fieldNames: ['businessName'],
  },
  {
    heading: 'Who should we talk to?',
    description: 'The person our team calls about bookings and candidates.',
    Fields: ContactFields,
    fieldNames: ['contactName', 'phone'],
  },
  {
    heading: 'Where do invoices go?',
    description: 'One a week, for the hours you approve.',
    Fields: BillingFields,
    fieldNames: ['billingEmail', 'billingAddress', 'billingTown', 'billingPostcode'],
  },
] as const;

/** The answers that survive a restart. */
interface ClientSetupDraft {
  stepIndex: number;
  business: BusinessValues;
  venues: VenueValues[];
  /** The content of the venue form. */
  unsavedVenue: VenueValues;
}

function buildEmptyDraft(billingEmail: string): ClientSetupDraft {
  return {
    stepIndex: 0,
    business: {
      businessName: '',
      contactName: '',
      phone: '',
      billingEmail,
      billingAddress: '',
      billingTown: '',
      billingPostcode: '',
    },
    venues: [],
    unsavedVenue: buildEmptyVenueValues(),
  };
}

function ClientSetupSteps({ storedDraft }: { storedDraft: ClientSetupDraft | null }) {
  const { email } = useUser();
  const [draft] = useState(() => storedDraft ?? buildEmptyDraft(email));
  const form = useSchemaForm(businessSchema, draft.business);
  const venueForm = useVenueForm(draft.unsavedVenue);
  const [venues, setVenues] = useState(draft.venues);
  const [stepIndex, setStepIndex] = useState(draft.stepIndex);
  useSetupDraftSync({
    stepIndex,
    business: useWatch({ control: form.control }),
    venues,
    unsavedVenue: useWatch({ control: venueForm.form.control }),
  });
  const [isLeaving, setIsLeaving] = useState(false);
  const completeSetupMutation = useCompleteClientSetup();

  const progress = {
    title: 'Set up your business',
    stepNumber: stepIndex + 1,
    stepCount: BUSINESS_STEPS.length + 1,
  };
  const showPreviousStep = () => (stepIndex === 0 ? setIsLeaving(true) : setStepIndex(stepIndex - 1));
  const step = BUSINESS_STEPS[stepIndex];

  if (!step) {
    return (
      <SetupVenuesStep
        progress={progress}
        venueForm={venueForm}
        venues={venues}
        onChangeVenues={setVenues}
        isSubmitting={completeSetupMutation.isPending || completeSetupMutation.isSuccess}
        errorMessage={completeSetupMutation.errorMessage}
        onBack={showPreviousStep}
        onSubmit={() => completeSetupMutation.mutate({ business: form.getValues(), venues })}
      />
    );
  }

  const { heading, description, Fields, fieldNames } = step;
  async function showNextStep() {
    // A touched field is validated on every change, so its error clears as the user corrects it.
    for (const name of fieldNames) form.setValue(name, form.getValues(name), { shouldTouch: true });
    if (await form.trigger(fieldNames, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  return (
    <StepScreen
      {...progress}
      heading={heading}
      description={description}
      onBack={showPreviousStep}
      footer={<Button label="Continue" onPress={() => void showNextStep()} />}
    >
      <Card>
        <Fields form={form} onDone={() => void showNextStep()} />
      </Card>
      {stepIndex === 0 && <HowItWorksCard />}
      {isLeaving && <LeaveSetupDialog onCancel={() => setIsLeaving(false)} />}
    </StepScreen>
  );
}

export function ClientSetupScreen() {
  const storedDraft = useStoredSetupDraft<ClientSetupDraft>();
  return storedDraft === undefined ? null : <ClientSetupSteps storedDraft={storedDraft} />;
}
