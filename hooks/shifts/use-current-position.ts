import { DEFAULT_GEOFENCE_M } from '../../domain/accounts/venue';
import { useGateways } from '../../lib/gateways/context';
import type { LocationResult } from '../../lib/gateways/types';
import { requestPosition } from '../../lib/request-position';
import { useAction } from '../core/use-callable';

/** A less accurate position could leave the venue's own kitchen outside its geofence. */
const MAX_PIN_ACCURACY_M = DEFAULT_GEOFENCE_M / 2;

/** Asks the device for a position to pin a venue at. A denial or timeout is a result and not an error. */
export function useRequestPosition() {
  const { location } = useGateways();
  return useAction<void, LocationResult | { status: 'inaccurate' }>(async () => {
    const result = await requestPosition(location);
    const isInaccurate = result.status === 'found' && result.accuracyM > MAX_PIN_ACCURACY_M;
    return isInaccurate ? { status: 'inaccurate' } : result;
  });
}
