import { connectAuthEmulator, signInWithCustomToken, type Auth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { connectFirebase } from '../lib/gateways/firebase';
import type { FirebaseConnection } from '../lib/gateways/types';
import { DEV_PROJECT_ID, getPortOffset, getPorts, LOOPBACK_HOST } from './environment';

interface ConnectionOptions {
  persistence: Persistence;
  host?: string;
  portOffset?: number;
  appName?: string;
}

export function connectToEmulators({
  persistence,
  host = LOOPBACK_HOST,
  portOffset = getPortOffset(),
  appName,
}: ConnectionOptions): FirebaseConnection {
  const ports = getPorts(portOffset);
  const connection = connectFirebase(
    { projectId: DEV_PROJECT_ID, apiKey: 'demo-api-key' },
    persistence,
    appName,
  );
  connectAuthEmulator(connection.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(connection.db, host, ports.firestore);
  connectFunctionsEmulator(connection.functions, host, ports.functions);
  return connection;
}

/** The Auth emulator accepts plain JSON as a custom token. */
export async function signInAsUser(auth: Auth, uid: string): Promise<void> {
  await signInWithCustomToken(auth, JSON.stringify({ uid }));
}
