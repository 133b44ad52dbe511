import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '../../domain/core/region';
import type { FirebaseConnection } from './types';

export function connectFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseConnection {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
