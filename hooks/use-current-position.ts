import type { LocationResult } from '../lib/gateways/types';
import { useGateways } from '../lib/gateways/context';
import { requestPosition } from '../lib/request-position';
import { useAction } from './use-callable';

/** Asks the device for its position on demand. A denial or timeout is a result and not an error. */
export function useRequestPosition() {
  const { location } = useGateways();
  return useAction<void, LocationResult>(() => requestPosition(location));
}
