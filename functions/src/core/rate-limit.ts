import { FieldValue } from 'firebase-admin/firestore';

import type { CallableContract } from '../../../domain/core/contract';
import { HOUR_MS } from '../../../domain/core/durations';
import type { ServerContext } from './context';
import { getCollection, requireData } from './firestore';
import { calculateHmac } from './hmac';
import { RefusalError } from './refusal';

/**
 * Counts one call by `callerKey` (a uid or an IP address) in the current clock hour, and refuses it above
 * `maxCallsPerHour`. It increments and then reads, because a burst would exhaust a transaction's retries.
 */
export async function consumeRateLimit(
  context: ServerContext,
  { name, maxCallsPerHour }: Pick<CallableContract, 'name' | 'maxCallsPerHour'>,
  callerKey: string,
): Promise<void> {
  if (maxCallsPerHour === undefined) return;
  const { db, now } = context;
  const counterId = calculateHmac(context, `${name}:${callerKey}:${Math.floor(now / HOUR_MS)}`);
  const reference = getCollection(db, 'rateLimits').doc(counterId);
  await reference.set(
    { callCount: FieldValue.increment(1), retainUntil: new Date(now + HOUR_MS) },
    { merge: true },
  );
  const { callCount } = requireData(await reference.get());
  if (callCount > maxCallsPerHour) {
    throw new RefusalError('rate_limited', `${name} has callCount ${callCount}, over ${maxCallsPerHour}`);
  }
}
