import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { ServerContext } from '../functions/src/core/context';

export type OperatorContext = Pick<ServerContext, 'auth' | 'db' | 'now'>;

/** Runs `action` on `projectId` with the operator's Application Default Credentials. */
export async function runOnProject(
  projectId: string,
  action: (context: OperatorContext) => Promise<unknown>,
): Promise<void> {
  // Firebase Auth refuses user credentials that name no quota project.
  process.env.GOOGLE_CLOUD_QUOTA_PROJECT ??= projectId;
  const app = initializeApp({ projectId });
  try {
    await action({ auth: getAuth(app), db: getFirestore(app), now: Date.now() });
  } finally {
    await deleteApp(app);
  }
}

export function reportCommandFailure(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}
