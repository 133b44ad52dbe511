/** Deploys the rules, the indexes and then the functions. Running it again is safe. */
import { execFileSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { listDeploySteps } from './deploy-steps';
import { reportCommandFailure } from './operator-command';

const USAGE = 'Usage: npm run deploy -- --project PROJECT_ID [--from-step NUMBER]';

function runCommand(): void {
  const { values } = parseArgs({
    options: { project: { type: 'string' }, 'from-step': { type: 'string', default: '1' } },
  });
  const steps = listDeploySteps();
  const firstStepNumber = Number(values['from-step']);
  if (!values.project || !steps[firstStepNumber - 1]) throw new Error(USAGE);
  for (const [index, targets] of steps.entries()) {
    const stepNumber = index + 1;
    if (stepNumber < firstStepNumber) continue;
    console.log(`Step ${stepNumber} of ${steps.length}: ${targets}`);
    try {
      execFileSync('firebase', ['deploy', '--project', values.project, '--only', targets], {
        stdio: 'inherit',
      });
    } catch (cause) {
      const command = `npm run deploy -- --project ${values.project} --from-step ${stepNumber}`;
      throw new Error(`Step ${stepNumber} failed. Continue with: ${command}`, { cause });
    }
  }
}

try {
  runCommand();
} catch (error) {
  reportCommandFailure(error as Error);
}
