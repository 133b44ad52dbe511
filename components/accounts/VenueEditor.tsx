import { useEffect } from 'react';

import type { VenueValues } from '../../domain/callables/accounts';
import { useSaveVenue } from '../../hooks/use-client';
import { useVenueForm } from '../../hooks/use-venue-form';
import { DiscardGuard } from '../shared/DiscardGuard';
import { ErrorNotice } from '../shared/Notice';
import { Screen } from '../shared/Screen';
import { navigateBack, ScreenHeader } from '../shared/ScreenHeader';
import { ScrollContent } from '../shared/ScrollContent';
import { VenueFields } from './VenueFields';
import { VenueSubmitButton } from './VenueSubmitButton';

interface VenueEditorProps {
  title: string;
  subtitle: string;
  defaultValues: VenueValues;
}

export function VenueEditor({ title, subtitle, defaultValues }: VenueEditorProps) {
  const venueForm = useVenueForm(defaultValues);
  const { mutate, isPending, isSuccess, errorMessage } = useSaveVenue();
  useEffect(() => {
    if (isSuccess) navigateBack();
  }, [isSuccess]);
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
      </ScrollContent>
      <DiscardGuard hasChanges={venueForm.form.formState.isDirty && !isSuccess} />
    </Screen>
  );
}
