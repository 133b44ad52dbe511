import { callables, scheduledJobs, triggers } from '../functions/src/features';

/** Deploying a function starts an instance of it, and a new project's CPU quota fits few instances at once. */
const BATCH_SIZE = 8;

/** Returns the `--only` value of each `firebase deploy`, in order. */
export function listDeploySteps(): string[] {
  const targets = [...triggers, ...scheduledJobs, ...callables.map(({ contract }) => contract)].map(
    ({ name }) => `functions:${name}`,
  );
  const batches = Array.from({ length: Math.ceil(targets.length / BATCH_SIZE) }, (_, index) =>
    targets.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE).join(','),
  );
  return ['firestore', ...batches];
}
