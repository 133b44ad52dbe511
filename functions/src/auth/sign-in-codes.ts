import type { SignInCode } from '../../../domain/auth/sign-in-code';
import { DAY_MS } from '../../../domain/core/durations';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { calculateHmac } from '../core/hmac';

const MAX_FAILURES_PER_DAY = 20;

export function hashCode(context: ServerContext, email: string, code: string): string {
  return calculateHmac(context, `${email}:${code}`);
}

export function getSignInCodeReference(
  context: ServerContext,
  email: string,
  deviceId: string | null = null,
) {
  const id = calculateHmac(context, deviceId === null ? email : `${email}@${deviceId}`);
  return getCollection(context.db, 'signInCodes').doc(id);
}

export function listRecentFailures(state: SignInCode | undefined, now: number): number[] {
  return state?.failureTimes.filter((time) => time > now - DAY_MS) ?? [];
}

export function isLockedOut(state: SignInCode | undefined, now: number): boolean {
  return listRecentFailures(state, now).length >= MAX_FAILURES_PER_DAY;
}
