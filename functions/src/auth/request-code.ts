import { randomInt } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  RESEND_INTERVAL_SECONDS,
  type RequestCodeRequest,
} from '../../../domain/auth/contracts';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/core/durations';
import type { PublicContext, ServerContext } from '../core/context';
import { calculateHmac } from '../core/hmac';
import { consumeRateLimit } from '../core/rate-limit';
import { RefusalError } from '../core/refusal';
import { buildCodeMail } from './code-mail';
import { identifySource, type SignInSource } from './device-tokens';
import { getSignInCodeReference, hashCode, isLockedOut, listRecentFailures } from './sign-in-codes';

const MAX_SENDS_PER_HOUR = 5;
/** A mobile network puts many phones behind one address, so `maxCallsPerHour` is far above one person's use. */
const IP_ADDRESS_LIMIT = { name: 'requestCode', maxCallsPerHour: 60 };

/** Replaces the code of `source`, unless a rate limit applies. */
async function storeCode(
  context: ServerContext,
  { email, deviceId }: SignInSource,
  code: string,
): Promise<void> {
  const { db, now } = context;
  const reference = getSignInCodeReference(context, email, deviceId);
  await db.runTransaction(async (transaction) => {
    const state = (await transaction.get(reference)).data();
    const sendTimes = state?.sendTimes.filter((time) => time > now - HOUR_MS) ?? [];
    if (isLockedOut(state, now))
      throw new RefusalError(
        'sign_in_locked',
        `signInCodes/${reference.id} has reached its daily failure limit`,
      );
    if (sendTimes.some((time) => time > now - RESEND_INTERVAL_SECONDS * SECOND_MS)) {
      throw new RefusalError(
        state?.codeHash === null ? 'code_used_recently' : 'code_resend_too_soon',
        `A code was sent in the last ${RESEND_INTERVAL_SECONDS} s`,
      );
    }
    if (sendTimes.length >= MAX_SENDS_PER_HOUR) {
      throw new RefusalError(
        'code_send_limit_reached',
        `${MAX_SENDS_PER_HOUR} codes were sent in the last hour`,
      );
    }
    transaction.set(reference, {
      ...(deviceId !== null && { addressHash: calculateHmac(context, email) }),
      codeHash: hashCode(context, email, code),
      expiresAt: now + CODE_LIFETIME_MINUTES * MINUTE_MS,
      attemptCount: 0,
      sendTimes: [...sendTimes, now],
      failureTimes: listRecentFailures(state, now),
      retainUntil: new Date(now + 2 * DAY_MS),
    });
  });
}

/** The account is never looked up, so the response is the same for known and unknown addresses. */
export async function requestCode(request: RequestCodeRequest, context: PublicContext): Promise<void> {
  const source = identifySource(context, request);
  const { email, deviceId } = source;
  if (deviceId === null) await consumeRateLimit(context, IP_ADDRESS_LIMIT, context.ipAddress);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await storeCode(context, source, code);
  try {
    await context.gateways.mail.send(buildCodeMail(email, code));
  } catch (error) {
    logger.error('MailGateway.send failed for a sign-in code', error);
    // An email that was not sent does not count against the address's send limits.
    await getSignInCodeReference(context, email, deviceId).update({
      sendTimes: FieldValue.arrayRemove(context.now),
    });
    throw new RefusalError('code_delivery_failed', 'The SMTP server did not accept the message');
  }
}
