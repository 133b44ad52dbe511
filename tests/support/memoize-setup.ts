import { DEV_PROJECT_ID } from '../../dev/environment';
import { readState, writeState } from './server-state';

/**
 * Wraps `setUp(server, ...setupArguments)`, a setup that many tests of a file repeat. When it has already run with
 * equal arguments, state and settings, the state that it left is written in one commit. `setUp` must delete nothing,
 * no other write may overlap it, and its gateway calls are not repeated.
 */
export function memoizeSetup(setUp) {
  const outcomes = new Map();

  return async (server, ...setupArguments) => {
    // Triggers can fire in this project, and must see each write.
    if (server.projectId === DEV_PROJECT_ID) return setUp(server, ...setupArguments);

    const key = JSON.stringify([setupArguments, await readState(server), server.gateways.getSettings()]);
    if (outcomes.has(key)) {
      await writeState(server, outcomes.get(key).state);
    } else {
      const result = await setUp(server, ...setupArguments);
      outcomes.set(key, { result, state: await readState(server) });
    }
    return outcomes.get(key).result;
  };
}
