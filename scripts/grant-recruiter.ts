/** Grants the recruiter role with the operator's own Google credentials. Staff grant later ones in the app. */
import { parseArgs } from 'node:util';

import { emailField } from '../domain/core/fields';
import { createRecruiterAccount } from '../functions/src/accounts/grant-recruiter';
import { reportCommandFailure, runOnProject } from './operator-command';

const USAGE = 'Usage: npm run recruiter:grant -- --project PROJECT_ID --email EMAIL';

async function runCommand(): Promise<void> {
  const { values } = parseArgs({ options: { project: { type: 'string' }, email: { type: 'string' } } });
  if (!values.project || !values.email) throw new Error(USAGE);
  const { data: email } = emailField.safeParse(values.email);
  if (!email) throw new Error(`--email "${values.email}" is not an email address`);

  await runOnProject(values.project, (context) =>
    createRecruiterAccount({ email, actorId: 'operator' }, context),
  );
  console.log(`${email} is a recruiter in ${values.project} and can sign in with an emailed code.`);
}

runCommand().catch(reportCommandFailure);
