import DoorOpen from 'lucide-react-native/icons/door-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';

import { calculateDistanceKm } from '../../../domain/core/geo';
import { formatPhoneNumber } from '../../../domain/core/text/format-phone';
import { preventLineBreaks } from '../../../domain/core/text/format-text';
import type { Shift } from '../../../domain/shifts/shift';
import { useVenueAccess } from '../../../hooks/accounts/use-venue-access';
import { useChefProfile } from '../../../hooks/chefs/use-chef-profile';
import { useAction } from '../../../hooks/core/use-callable';
import { openDirections } from '../../../lib/external-links';
import { callNumber } from '../../shared/controls/call-number';
import { IconButton } from '../../shared/controls/IconButton';
import { Card } from '../../shared/layout/Card';
import { DetailRow } from '../../shared/layout/DetailRow';

export function GettingThereCard({ shift }: { shift: Shift }) {
  const profile = useChefProfile().data;
  const { entryInstructions = '', contactName = '', contactPhone = '' } = useVenueAccess(shift) ?? {};
  const directionsMutation = useAction(openDirections);
  const phoneText = contactPhone && formatPhoneNumber(contactPhone);
  return (
    <Card label="Getting there">
      <DetailRow
        icon={MapPin}
        title={`${shift.venueAddress}, ${preventLineBreaks(shift.venuePostcode)}`}
        description={
          profile ? `${calculateDistanceKm(profile, shift).toFixed(1)} km from home` : shift.venueTown
        }
        trailing={
          <IconButton
            icon={Navigation}
            tone="info"
            label="Directions"
            onPress={() => directionsMutation.mutate(shift)}
          />
        }
      />
      {entryInstructions !== '' && (
        <DetailRow icon={DoorOpen} title="How to get in" description={entryInstructions} />
      )}
      {(contactName !== '' || phoneText !== '') && (
        <DetailRow
          icon={User}
          title={contactName ? `Ask for ${contactName}` : 'Ring the kitchen'}
          description={phoneText}
          trailing={
            phoneText !== '' && (
              <IconButton
                icon={Phone}
                tone="success"
                label={`Call ${phoneText}`}
                onPress={() => callNumber(phoneText)}
              />
            )
          }
        />
      )}
    </Card>
  );
}
