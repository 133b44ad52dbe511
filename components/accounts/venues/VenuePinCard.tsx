import Check from 'lucide-react-native/icons/check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { DEFAULT_GEOFENCE_M } from '../../../domain/accounts/venue';
import { calculateDistanceKm, type Position } from '../../../domain/core/geo';
import type { PostcodePosition } from '../../../domain/core/postcode-contracts';
import { preventLineBreaks } from '../../../domain/core/text/format-text';
import type { VenueForm } from '../../../hooks/accounts/use-venue-form';
import { useRequestPosition } from '../../../hooks/shifts/use-current-position';
import { useGateways } from '../../../lib/gateways/context';
import { Button } from '../../shared/controls/Button';
import { FieldError } from '../../shared/forms/Field';
import { Card } from '../../shared/layout/Card';
import { DetailRow } from '../../shared/layout/DetailRow';
import { Notice } from '../../shared/states/Notice';
import { VenueMap } from '../../shared/VenueMap';

const MAP_HEIGHT = 200;
/** A pin further than this from its postcode's position is probably not at the venue. */
const MAX_EXPECTED_OFFSET_KM = { unit: 1, district: 15, area: 80 };

const LOCATION_ERRORS = {
  found: null,
  denied: 'Location is off for Hotpass. Allow it in your phone’s settings.',
  inaccurate: 'That position is too rough. Turn on precise location for Hotpass, or try near a window.',
  unavailable: 'We couldn’t find your position. Try again near a door or window.',
};

function isPinDistant(pin: Position, postcodePosition: PostcodePosition): boolean {
  return calculateDistanceKm(pin, postcodePosition) > MAX_EXPECTED_OFFSET_KM[postcodePosition.precision];
}

function DistantPinNotice({
  pin,
  postcodePosition,
  onReset,
}: {
  pin: Position;
  postcodePosition: PostcodePosition;
  onReset: () => void;
}) {
  const offsetKm = calculateDistanceKm(pin, postcodePosition);
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={`The pin is ${Math.round(offsetKm)} km from ${preventLineBreaks(postcodePosition.postcode)}`}
      description="Check that it’s on your venue."
    >
      <Button label="Reset the pin" variant="secondary" isCompact onPress={onReset} />
    </Notice>
  );
}

/** Shows the venue's position once there is one, and the ways to correct it. */
export function VenuePinCard({ venueForm }: { venueForm: VenueForm }) {
  const { postcodeQuery, pin, isPinConfirmationRequired, setPin } = venueForm;
  const hasMap = useGateways().MapView !== null;
  const positionMutation = useRequestPosition();
  const position = pin ?? postcodeQuery.position;
  if (!position) return null;

  const hasDistantPin = pin && postcodeQuery.position && isPinDistant(pin, postcodeQuery.position);
  const correctionText = `${hasMap ? 'Tap the map to move the pin, or use' : 'Use'} your position while you’re there.`;
  function pinCurrentPosition() {
    positionMutation.mutate(undefined, {
      onSuccess(result) {
        if (result.status === 'found') setPin(result.position);
      },
    });
  }

  return (
    <Card isFlush>
      <VenueMap height={MAP_HEIGHT} position={position} radiusM={DEFAULT_GEOFENCE_M} onMovePin={setPin} />
      <View className="gap-3 p-4">
        {isPinConfirmationRequired ? (
          <Notice
            tone="warning"
            icon={TriangleAlert}
            title="We only know roughly where this is"
            description={correctionText}
          >
            <Button
              label={hasMap ? 'The pin is right' : 'Use the rough position'}
              icon={Check}
              variant="secondary"
              isCompact
              onPress={() => setPin(position)}
            />
          </Notice>
        ) : (
          <DetailRow
            icon={MapPin}
            tone={hasDistantPin ? 'neutral' : 'success'}
            title={pin ? 'Pin set' : 'Pinned at your postcode'}
            description={`Chefs clock in within ${DEFAULT_GEOFENCE_M} m of it. ${correctionText}`}
          />
        )}
        {hasDistantPin && postcodeQuery.position && (
          <DistantPinNotice
            pin={pin}
            postcodePosition={postcodeQuery.position}
            onReset={() => setPin(null)}
          />
        )}
        <Button
          label="Use my position"
          icon={LocateFixed}
          variant="secondary"
          isCompact
          isLoading={positionMutation.isPending}
          onPress={pinCurrentPosition}
        />
        <FieldError message={positionMutation.data && LOCATION_ERRORS[positionMutation.data.status]} />
      </View>
    </Card>
  );
}
