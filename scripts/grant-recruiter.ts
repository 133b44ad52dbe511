/** Grants the recruiter role with the operator's own Google credentials. Staff grant later ones in the app. */
import { parseArgs } from 'node:util';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { emailField } from '../domain/core/fields';
import { createRecruiterAccount } from '../functions/src/accounts/grant-recruiter';

const USAGE = 'Usage: npm run recruiter:grant -- --project PROJECT_ID --email EMAIL';

async function runCommand(): Promise<void> {
  const { values } = parseArgs({ options: { project: { type: 'string' }, email: { type: 'string' } } });
  if (!values.project || !values.email) throw new Error(USAGE);
  const { data: email } = emailField.safeParse(values.email);
  if (!email) throw new Error(`--email "${values.email}" is not an email address`);

  const app = initializeApp({ projectId: values.project });
  try {
    const context = { auth: getAuth(app), db: getFirestore(app), now: Date.now() };
    await createRecruiterAccount({ email, actorId: 'operator' }, context);
  } finally {
    await deleteApp(app);
  }
  console.log(`${email} is a recruiter in ${values.project} and can sign in with an emailed code.`);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
