import { useEffect, useState } from 'react';

import type { VenueValues } from '../../../domain/accounts/contracts';
import { useVenueForm } from '../../../hooks/accounts/use-venue-form';
import { useSaveVenue } from '../../../hooks/accounts/use-venues';
import { DiscardGuard } from '../../shared/forms/DiscardGuard';
import { Screen } from '../../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { ErrorNotice } from '../../shared/states/Notice';
import { RemoveVenueButton } from './RemoveVenueButton';
import { VenueFields } from './VenueFields';
import { VenueSubmitButton } from './VenueSubmitButton';

interface VenueEditorProps {
  title: string;
  subtitle: string;
  defaultValues: VenueValues;
  isRemovable?: boolean;
}

export function VenueEditor({ title, subtitle, defaultValues, isRemovable = false }: VenueEditorProps) {
  const venueForm = useVenueForm(defaultValues);
  const { mutate, isPending, isSuccess, errorMessage } = useSaveVenue();
  const [isRemoved, setIsRemoved] = useState(false);
  const isFinished = isSuccess || isRemoved;
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <VenueSubmitButton
            venueForm={venueForm}
            label="Save venue"
            isSaving={isPending}
            onSubmit={mutate}
          />
        </>
      }
    >
      <ScrollContent>
        <VenueFields venueForm={venueForm} />
        {isRemovable && <RemoveVenueButton venue={defaultValues} onRemoved={() => setIsRemoved(true)} />}
      </ScrollContent>
      <DiscardGuard hasChanges={venueForm.form.formState.isDirty && !isFinished} />
    </Screen>
  );
}
