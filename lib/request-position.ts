import { MINUTE_MS, SECOND_MS } from '../domain/durations';
import type { LocationGateway, LocationResult } from './gateways/types';

const ACCESS_TIMEOUT_MS = MINUTE_MS;
const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

function rejectAfterTimeout<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No result within ${timeoutMs} ms`)), timeoutMs);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * Waits up to a minute for the user to answer the system's prompts, then up to 10 seconds for a position.
 * A timeout or a failure, such as location being off, is `unavailable`.
 */
export async function requestPosition(location: LocationGateway): Promise<LocationResult> {
  try {
    const isGranted = await rejectAfterTimeout(location.requestAccess(), ACCESS_TIMEOUT_MS);
    if (!isGranted) return { status: 'denied' };
    return await rejectAfterTimeout(location.getPosition(), POSITION_TIMEOUT_MS);
  } catch {
    return { status: 'unavailable' };
  }
}
