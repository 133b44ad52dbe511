import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { DEV_PROJECT_ID, getPortOffset, getPorts, LOOPBACK_HOST, type Ports } from '../environment';

const MAX_CLEAR_ATTEMPT_COUNT = 6;

/** Opens a new connection: the emulator can have closed a pooled one while a test file blocked the event loop. */
async function requestEmulator(portName: keyof Ports, method: string, path: string): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${getPorts(getPortOffset())[portName]}${path}`;
  const [response] = (await once(request(url, { method, agent: false }).end(), 'response')) as [
    IncomingMessage,
  ];
  const responseText = await readText(response);
  if (response.statusCode !== 200)
    throw new Error(`${method} ${url} returned ${response.statusCode}: ${responseText}`);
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

/** Drops every project, with its deleted documents, and the triggers, until `enableTriggers`. */
export function resetFirestore(): Promise<void> {
  return requestEmulator('firestore', 'POST', '/reset');
}

export function disableTriggers(): Promise<void> {
  return requestEmulator('hub', 'PUT', '/functions/disableBackgroundTriggers');
}

export function enableTriggers(): Promise<void> {
  return requestEmulator('hub', 'PUT', '/functions/enableBackgroundTriggers');
}

/** Runs `action` while Firestore triggers are off, for bulk writes that must have no side effects. */
export async function runWithoutTriggers(action: () => Promise<void>): Promise<void> {
  await disableTriggers();
  try {
    await action();
  } finally {
    await enableTriggers();
  }
}
