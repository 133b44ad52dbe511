import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { DEV_PROJECT_ID, getPortOffset, getPorts, LOOPBACK_HOST, type Ports } from '../environment';

const MAX_CLEAR_ATTEMPT_COUNT = 6;

interface EmulatedFunction {
  id: string;
  eventTrigger?: {
    eventType: string;
    eventFilters?: { database: string; namespace: string };
    eventFilterPathPatterns?: { document: string };
  };
}

/** Opens a new connection: the emulator can have closed a pooled one while a test file blocked the event loop. */
async function requestEmulator(
  portName: keyof Ports,
  method: string,
  path: string,
  body?: object,
): Promise<string> {
  const url = `http://${LOOPBACK_HOST}:${getPorts(getPortOffset())[portName]}${path}`;
  const outgoingRequest = request(url, { method, agent: false }).end(body && JSON.stringify(body));
  const [response] = (await once(outgoingRequest, 'response')) as [IncomingMessage];
  const responseText = await readText(response);
  if (response.statusCode !== 200)
    throw new Error(`${method} ${url} returned ${response.statusCode}: ${responseText}`);
  return responseText;
}

/**
 * The emulator returns 409 while a trigger's transaction holds a lock. It returns 500 ("Stream is already
 * completed") after a deletion that denies a listener of a closed stream. A later request succeeds.
 */
export async function clearFirestore(projectId: string, attemptNumber = 1): Promise<void> {
  try {
    await requestEmulator(
      'firestore',
      'DELETE',
      `/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    );
  } catch (error) {
    if (attemptNumber === MAX_CLEAR_ATTEMPT_COUNT) throw error;
    await clearFirestore(projectId, attemptNumber + 1);
  }
}

/** Deletes every document and account of `projectId`. */
export async function clearEmulators(projectId = DEV_PROJECT_ID): Promise<void> {
  await Promise.all([
    clearFirestore(projectId),
    requestEmulator('auth', 'DELETE', `/emulator/v1/projects/${projectId}/accounts`),
  ]);
}

/** Drops every project, with its triggers, its deleted documents and the listeners of its closed streams. */
export async function resetFirestore(): Promise<void> {
  await requestEmulator('firestore', 'POST', '/reset');
}

/**
 * Registers the Firestore triggers again after `resetFirestore`, with the ids that the CLI gives them at start-up.
 * The hub's `enableBackgroundTriggers` changes those ids and restarts the functions, which takes seconds.
 */
export async function registerTriggers(): Promise<void> {
  const { backends } = JSON.parse(await requestEmulator('functions', 'GET', '/backends')) as {
    backends: [{ functionTriggers: EmulatedFunction[] }];
  };
  for (const { id, eventTrigger } of backends[0].functionTriggers) {
    if (!eventTrigger?.eventFilterPathPatterns) continue;
    const { eventType, eventFilters, eventFilterPathPatterns } = eventTrigger;
    const path = `/emulator/v1/projects/${DEV_PROJECT_ID}/eventarcTrigger?eventarcTriggerId=${id}-0`;
    const document = { value: eventFilterPathPatterns.document, matchType: 'PATH_PATTERN' };
    await requestEmulator('firestore', 'POST', path, { eventType, ...eventFilters, document });
  }
}

/** Runs `action` while Firestore triggers are off, for bulk writes that must have no side effects. */
export async function runWithoutTriggers(action: () => Promise<void>): Promise<void> {
  await requestEmulator('hub', 'PUT', '/functions/disableBackgroundTriggers');
  try {
    await action();
  } finally {
    await requestEmulator('hub', 'PUT', '/functions/enableBackgroundTriggers');
  }
}
