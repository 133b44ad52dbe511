import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { BookingFormValues } from '../../domain/callables/bookings';
import type { Venue } from '../../domain/models/venue';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { ChoiceCard } from '../shared/ChoiceCard';
import { RowLabel } from '../shared/RowLabel';
import { Sheet } from '../shared/Sheet';
import { VenueTile } from '../shared/VenueTile';

const formatLocation = ({ address, town }: Venue) => `${address}, ${town}`;

export function VenuePicker({ venues }: { venues: Venue[] }) {
  const { value: venueId, onChange } = useController<BookingFormValues, 'venueId'>({ name: 'venueId' }).field;
  const [isOpen, setIsOpen] = useState(false);
  const selectedVenue = venues.find(({ id }) => id === venueId);
  return (
    <>
      <Card onPress={() => setIsOpen(true)}>
        <View className="flex-row items-center gap-3">
          <VenueTile type={selectedVenue?.type ?? 'other'} />
          <RowLabel
            titleVariant="subheading"
            title={selectedVenue?.name ?? 'Choose a venue'}
            description={selectedVenue && formatLocation(selectedVenue)}
          />
          <AppText variant="captionStrong" color="brandText">
            Change
          </AppText>
        </View>
      </Card>
      {isOpen && (
        <Sheet title="Which venue?" onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label="Venue" className="gap-3">
            {venues.map((venue) => (
              <ChoiceCard
                key={venue.id}
                title={venue.name}
                description={formatLocation(venue)}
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
