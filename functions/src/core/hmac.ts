import { createHmac } from 'node:crypto';

import type { ServerContext } from './context';

/** Keyed, because a plain hash of a six-digit code or an IP address is reversed by trying every value. */
export function calculateHmac({ gateways }: ServerContext, text: string): string {
  return createHmac('sha256', gateways.getSettings().signInCodeKey).update(text).digest('hex');
}
