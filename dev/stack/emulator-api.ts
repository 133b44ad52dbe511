import { DEV_PROJECT_ID, getPortOffset, getPorts, LOOPBACK_HOST, type Ports } from '../environment';

async function requestEmulator(portName: keyof Ports, method: string, path: string): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${getPorts(getPortOffset())[portName]}${path}`;
  const response = await fetch(url, { method, headers: { connection: 'close' } });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${responseText}`);
}

/**
 * The emulator keeps the listeners of a stream that closed at sign-out or on going offline. When a
 * deletion denies one of them, it deletes the documents and then returns 500 ("Stream is already
 * completed"). The second request confirms the deletion, and reports any other failure.
 */
function clearFirestore(projectId: string): Promise<void> {
  const path = `/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  return requestEmulator('firestore', 'DELETE', path).catch(() =>
    requestEmulator('firestore', 'DELETE', path),
  );
}

/** Deletes every document and account of `projectId`. */
export async function clearEmulators(projectId = DEV_PROJECT_ID): Promise<void> {
  await Promise.all([
    clearFirestore(projectId),
    requestEmulator('auth', 'DELETE', `/emulator/v1/projects/${projectId}/accounts`),
  ]);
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
