import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import type { User } from '../../../domain/accounts/user';
import type { ServerGateways } from '../gateways/types';

export interface ServerContext {
  db: Firestore;
  auth: Auth;
  gateways: ServerGateways;
  /** The time at which the invocation started, in epoch milliseconds. */
  now: number;
}

export interface CallerContext extends ServerContext {
  caller: User;
}

export interface PublicContext extends ServerContext {
  ipAddress: string;
}

export function createServerContext(app: App, gateways: ServerGateways): ServerContext {
  return { db: getFirestore(app), auth: getAuth(app), gateways, now: gateways.getCurrentTime() };
}
