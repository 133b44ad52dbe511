import { MINUTE_MS, SECOND_MS } from '../domain/core/durations';
import type { LocationGateway, LocationResult } from './gateways/types';
import { waitWithTimeout } from './timeout';

const ACCESS_TIMEOUT_MS = MINUTE_MS;
const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Waits up to a minute for the user to answer the system's prompts, then up to 10 seconds for a position.
 * A timeout or a failure, such as location being off, is `unavailable`.
 */
export async function requestPosition(location: LocationGateway): Promise<LocationResult> {
  try {
    const isGranted = await waitWithTimeout(location.requestAccess(), ACCESS_TIMEOUT_MS);
    if (!isGranted) return { status: 'denied' };
    return await waitWithTimeout(location.getPosition(), POSITION_TIMEOUT_MS);
  } catch {
    return { status: 'unavailable' };
  }
}
