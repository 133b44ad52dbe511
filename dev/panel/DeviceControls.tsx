import { useState } from 'react';

import { ChipSelect } from '../../components/shared/controls/ChipSelect';
import { SwitchRow } from '../../components/shared/controls/SwitchRow';
import { Field } from '../../components/shared/forms/Field';
import type { LocationResult } from '../../lib/gateways/types';
import { DEFAULT_POSITION, type StandInGateways } from '../stand-ins/stand-in-gateways';

const DISTANT_POSITION = { ...DEFAULT_POSITION, lat: DEFAULT_POSITION.lat + 0.018 };
const LOCATIONS = {
  'The Copper Larder': { status: 'found', position: DEFAULT_POSITION, accuracyM: 10 },
  '2 km north': { status: 'found', position: DISTANT_POSITION, accuracyM: 10 },
  Approximate: { status: 'found', position: DISTANT_POSITION, accuracyM: 3000 },
  Denied: { status: 'denied' },
} satisfies Record<string, LocationResult>;

type LocationName = keyof typeof LOCATIONS;
const LOCATION_NAMES = Object.keys(LOCATIONS) as LocationName[];

/** Sets the preview's connectivity and position. */
export function DeviceControls({ gateways: { connectivity, location } }: { gateways: StandInGateways }) {
  const [isOnline, setIsOnline] = useState(connectivity.isOnline);
  const [locationName, setLocationName] = useState(
    LOCATION_NAMES.find((name) => LOCATIONS[name] === location.result) ?? LOCATION_NAMES[0],
  );
  return (
    <>
      <SwitchRow
        label="Online"
        value={isOnline}
        onChange={(value) => {
          setIsOnline(value);
          void connectivity.setOnline(value);
        }}
      />
      <Field label="Position">
        <ChipSelect
          label="Position"
          options={LOCATION_NAMES}
          getLabel={String}
          value={locationName}
          onChange={(name) => {
            setLocationName(name);
            location.setResult(LOCATIONS[name]);
          }}
        />
      </Field>
    </>
  );
}
