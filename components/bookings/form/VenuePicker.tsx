import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { Venue } from '../../../domain/accounts/venue';
import type { BookingFormValues } from '../../../domain/bookings/contracts';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { AppText } from '../../shared/AppText';
import { ChoiceCard } from '../../shared/controls/ChoiceCard';
import { RowLabel } from '../../shared/controls/RowLabel';
import { FieldError } from '../../shared/forms/Field';
import { Card } from '../../shared/layout/Card';
import { Sheet } from '../../shared/overlays/Sheet';
import { VenueTile } from '../../shared/VenueTile';

export function VenuePicker({ venues }: { venues: Venue[] }) {
  const {
    field: { value: venueId, onChange },
    fieldState,
  } = useController<BookingFormValues, 'venueId'>({ name: 'venueId' });
  const isNarrowScreen = useIsNarrowScreen();
  const [isOpen, setIsOpen] = useState(false);
  const selectedVenue = venues.find(({ id }) => id === venueId);
  return (
    <>
      <Card onPress={() => setIsOpen(true)}>
        <View className="flex-row items-center gap-3">
          {!isNarrowScreen && <VenueTile type={selectedVenue?.type ?? 'other'} />}
          <RowLabel
            titleVariant="subheading"
            title={selectedVenue?.name ?? 'No venue chosen'}
            description={selectedVenue?.address}
          />
          <AppText variant="captionStrong" color="brandText">
            {selectedVenue ? 'Change' : 'Choose'}
          </AppText>
        </View>
        <FieldError message={fieldState.invalid ? 'Choose a venue' : null} />
      </Card>
      {isOpen && (
        <Sheet title="Which venue?" onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label="Venue" className="gap-3">
            {venues.map((venue) => (
              <ChoiceCard
                key={venue.id}
                title={venue.name}
                description={`${venue.address}, ${venue.town}`}
                isSelected={venue.id === venueId}
                onPress={() => {
                  onChange(venue.id);
                  setIsOpen(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
