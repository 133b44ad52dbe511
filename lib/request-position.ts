import { SECOND_MS } from '../domain/durations';
import type { LocationGateway, LocationResult } from './gateways/types';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

/** Always resolves within 10 seconds. A timeout or a failure, such as location being off, is `unavailable`. */
export function requestPosition(location: LocationGateway): Promise<LocationResult> {
  return new Promise((resolve) => {
    const resolveUnavailable = () => resolve({ status: 'unavailable' });
    const timer = setTimeout(resolveUnavailable, POSITION_TIMEOUT_MS);
    void location
      .getPosition()
      .then(resolve, resolveUnavailable)
      .finally(() => clearTimeout(timer));
  });
}
