import { initializeApp, type App } from 'firebase-admin/app';

import { DEV_PROJECT_ID } from './environment';

/** An explicit `serviceAccountId` stops the Admin SDK from asking a cloud metadata server for one. */
export function createEmulatorAdminApp(projectId = DEV_PROJECT_ID, appName?: string): App {
  return initializeApp({ projectId, serviceAccountId: `dev@${projectId}.iam.gserviceaccount.com` }, appName);
}
