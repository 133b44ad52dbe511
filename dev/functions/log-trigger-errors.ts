import * as logger from 'firebase-functions/logger';

import { triggers } from '../../functions/src/features';

type EventFunction = (event: unknown) => unknown;

/**
 * Returns `functions` with triggers that log an error instead of throwing it. The emulator runs every
 * function in one process, and kills it when a trigger throws, which fails unrelated requests.
 */
export function logTriggerErrors(functions: Record<string, unknown>): Record<string, unknown> {
  const wrappedEntries = triggers.map(({ name }): [string, unknown] => {
    const trigger = functions[name] as EventFunction;
    async function runTrigger(event: unknown): Promise<void> {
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
