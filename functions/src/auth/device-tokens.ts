/**
 * A device token proves that a phone has signed in to an address before. Such a phone gets its own code
 * and counters, so that wrong codes from another phone cannot lock it out. A token alone signs nobody in.
 */
import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../core/context';
import { calculateHmac, isSameHmac } from '../core/hmac';

export interface SignInSource {
  email: string;
  /** Null for a phone that has not signed in to `email`. */
  deviceId: string | null;
}

export function createDeviceToken(context: ServerContext, { email, deviceId }: SignInSource): string {
  const id = deviceId ?? randomUUID();
  return `${id}.${calculateHmac(context, `device:${id}:${email}`)}`;
}

/** The phone sends all of its tokens, so that it need not store the addresses that they belong to. */
export function identifySource(
  context: ServerContext,
  { email, deviceTokens = [] }: { email: string; deviceTokens?: string[] },
): SignInSource {
  for (const token of deviceTokens) {
    const [deviceId = ''] = token.split('.');
    if (isSameHmac(token, createDeviceToken(context, { email, deviceId }))) return { email, deviceId };
  }
  return { email, deviceId: null };
}
