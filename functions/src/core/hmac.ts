import { createHmac, timingSafeEqual } from 'node:crypto';

import type { ServerContext } from './context';

/** The hash is keyed, because a plain hash of a six-digit code or an IP address is reversed by trying every value. */
export function calculateHmac({ gateways }: ServerContext, text: string): string {
  return createHmac('sha256', gateways.getSettings().signInCodeKey).update(text).digest('hex');
}

/** Compares in constant time. A missing value equals nothing. */
export function isSameHmac(first?: string | null, second?: string | null): boolean {
  if (!first || !second) return false;
  const [firstBytes, secondBytes] = [Buffer.from(first), Buffer.from(second)];
  return firstBytes.length === secondBytes.length && timingSafeEqual(firstBytes, secondBytes);
}
