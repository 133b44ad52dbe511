import * as logger from 'firebase-functions/logger';

import { triggers } from '../../functions/src/features';
import { recordTriggerRun } from './trigger-queue';

type EventFunction = (event: unknown) => unknown;

/**
 * Returns `functions` with triggers that record each run, and log an error instead of throwing it. The emulator
 * runs every function in one process, and kills it when a trigger throws, which fails unrelated requests.
 */
export function wrapTriggers(functions: Record<string, unknown>): Record<string, unknown> {
  const wrappedEntries = triggers.map(({ name }): [string, unknown] => {
    const trigger = functions[name] as EventFunction;
    async function runTrigger(event: unknown): Promise<void> {
      recordTriggerRun();
      try {
        await trigger(event);
      } catch (error) {
        logger.error(`Trigger ${name} failed`, error);
      }
    }
    return [name, Object.assign(runTrigger, trigger)];
  });
  return { ...functions, ...Object.fromEntries(wrappedEntries) };
}
