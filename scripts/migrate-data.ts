/** Adds the fields that the current release queries to documents that an earlier release stored. */
import { parseArgs } from 'node:util';

import { migrateData } from './migrations';
import { reportCommandFailure, runOnProject } from './operator-command';

const USAGE = 'Usage: npm run data:migrate -- --project PROJECT_ID';

async function runCommand(): Promise<void> {
  const { values } = parseArgs({ options: { project: { type: 'string' } } });
  if (!values.project) throw new Error(USAGE);
  await runOnProject(values.project, (context) =>
    migrateData(context, (name, changedCount) => console.log(`${name}: ${changedCount} changed`)),
  );
  console.log(`The data in ${values.project} is current.`);
}

runCommand().catch(reportCommandFailure);
