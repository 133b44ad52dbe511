import { useEffect, useState } from 'react';

import type { VenueValues } from '../../domain/callables/accounts';
import { useVenueForm } from '../../hooks/use-venue-form';
import { useSaveVenue } from '../../hooks/use-venues';
import { DiscardGuard } from '../shared/DiscardGuard';
import { ErrorNotice } from '../shared/Notice';
import { Screen } from '../shared/Screen';
import { navigateBack, ScreenHeader } from '../shared/ScreenHeader';
import { ScrollContent } from '../shared/ScrollContent';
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
