import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { venueSchema, type VenueValues } from '../../domain/accounts/contracts';
import { MAX_VENUE_COUNT } from '../../domain/core/limits';
import { buildEmptyVenueValues, type VenueForm } from '../../hooks/accounts/use-venue-form';
import { Button } from '../shared/controls/Button';
import { StepScreen } from '../shared/forms/StepScreen';
import { Card } from '../shared/layout/Card';
import { ErrorNotice } from '../shared/states/Notice';
import { VenueFields } from './venues/VenueFields';
import { VenueRow } from './venues/VenueRow';
import { VenueSubmitButton } from './venues/VenueSubmitButton';

interface SetupVenuesStepProps {
  progress: { title: string; stepNumber: number; stepCount: number };
  venueForm: VenueForm;
  venues: VenueValues[];
  onChangeVenues: (venues: VenueValues[]) => void;
  isSubmitting: boolean;
  errorMessage: string | null;
  onBack: () => void;
  onSubmit: () => void;
}

/** The last setup step: the form for one venue, then the list of those added so far. */
export function SetupVenuesStep({
  progress,
  venueForm,
  venues,
  onChangeVenues,
  isSubmitting,
  errorMessage,
  onBack,
  onSubmit,
}: SetupVenuesStepProps) {
  const { form } = venueForm;
  // A restored draft can hold a second venue that was being entered.
  const [isEditing, setIsEditing] = useState(venues.length > 0 && form.getValues('name') !== '');
  const isListed = (venueId: string) => venues.some(({ id }) => id === venueId);

  function storeVenue(values: VenueValues) {
    onChangeVenues(
      isListed(values.id)
        ? venues.map((venue) => (venue.id === values.id ? values : venue))
        : [...venues, values],
    );
    form.reset(buildEmptyVenueValues());
    setIsEditing(false);
  }

  function editVenue(venue: VenueValues) {
    form.reset(venue);
    setIsEditing(true);
  }

  /** A venue that is not yet listed stays in the form, so going back loses nothing that was typed. */
  function closeForm() {
    if (isListed(form.getValues('id'))) form.reset(buildEmptyVenueValues());
    setIsEditing(false);
  }

  if (isEditing || venues.length === 0) {
    return (
      <StepScreen
        {...progress}
        key="form"
        heading="Where will chefs work?"
        description="We match you with chefs nearby."
        onBack={isEditing ? closeForm : onBack}
        footer={<VenueSubmitButton venueForm={venueForm} label="Continue" onSubmit={storeVenue} />}
      >
        <VenueFields venueForm={venueForm} />
      </StepScreen>
    );
  }

  return (
    <StepScreen
      {...progress}
      key="list"
      heading="Any other venues?"
      description="Add them now, or later from Account."
      onBack={onBack}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button
            label="Finish setup"
            offlineLabel="Can’t finish offline"
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
        </>
      }
    >
      {venues.map((venue) => (
        <Card key={venue.id}>
          <VenueRow venue={venueSchema.parse(venue)} />
          <View className="flex-row gap-2">
            <Button
              label="Edit"
              accessibilityLabel={`Edit ${venue.name}`}
              variant="secondary"
              isCompact
              className="flex-1"
              onPress={() => editVenue(venue)}
            />
            {venues.length > 1 && (
              <Button
                label="Remove"
                accessibilityLabel={`Remove ${venue.name}`}
                variant="secondary"
                isCompact
                className="flex-1"
                onPress={() => onChangeVenues(venues.filter(({ id }) => id !== venue.id))}
              />
            )}
          </View>
        </Card>
      ))}
      {venues.length < MAX_VENUE_COUNT && (
        <Button
          label="Add another venue"
          icon={Plus}
          variant="secondary"
          onPress={() => setIsEditing(true)}
        />
      )}
    </StepScreen>
  );
}
