import { initializeApp, type App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { DEV_PROJECT_ID } from './environment';
import { retryClosedTransactions } from './retry-closed-transactions';

/** An explicit `serviceAccountId` stops the Admin SDK from asking a cloud metadata server for one. */
export function createEmulatorAdminApp(projectId = DEV_PROJECT_ID, appName?: string): App {
  const app = initializeApp(
    { projectId, serviceAccountId: `dev@${projectId}.iam.gserviceaccount.com` },
    appName,
  );
  retryClosedTransactions(getFirestore(app));
  return app;
}
