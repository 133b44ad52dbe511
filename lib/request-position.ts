import { MINUTE_MS, SECOND_MS } from '../domain/core/durations';
import type { LocationGateway, LocationResult } from './gateways/types';
import { waitWithTimeout } from './timeout';

const ACCESS_TIMEOUT_MS = MINUTE_MS;
const POSITION_TIMEOUT_MS = 15 * SECOND_MS;
const LAST_KNOWN_POSITION_TIMEOUT_MS = 2 * SECOND_MS;

/**
 * Waits up to a minute for the user to answer the system's prompts, then up to 15 seconds for a position, then
 * uses the last known one. If that fails too, as when location is off, the result is `unavailable`.
 */
export async function requestPosition(location: LocationGateway): Promise<LocationResult> {
  try {
    const isGranted = await waitWithTimeout(location.requestAccess(), ACCESS_TIMEOUT_MS);
    if (!isGranted) return { status: 'denied' };
    return await waitWithTimeout(location.getPosition(), POSITION_TIMEOUT_MS).catch(() =>
      waitWithTimeout(location.getLastKnownPosition(), LAST_KNOWN_POSITION_TIMEOUT_MS),
    );
  } catch {
    return { status: 'unavailable' };
  }
}
