/**
 * The Firestore emulator sends one event at a time, in commit order, so the event of a marker document
 * follows every pending trigger. This needs inspector mode, where all functions share one process.
 */
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { getStackDirectory } from '../stack/stack-directory';

const MARKER_COLLECTION = 'devTriggerMarkers';
const POLL_INTERVAL_MS = 2;

let hasTriggerRunSinceMarker = false;

/** The file exists while `waitForTriggers` waits. Polling it puts no load on the emulator. */
function getPendingFilePath(): string {
  return path.join(getStackDirectory(), 'triggers-pending');
}

async function enqueueMarker(db: Firestore): Promise<void> {
  await db.collection(MARKER_COLLECTION).add({});
}

export function recordTriggerRun(): void {
  hasTriggerRunSinceMarker = true;
}

/** Call it after `setGlobalOptions`. */
export function createMarkerTrigger() {
  return onDocumentCreated(`${MARKER_COLLECTION}/{markerId}`, async () => {
    if (!hasTriggerRunSinceMarker) return rmSync(getPendingFilePath(), { force: true });
    // The writes of those triggers can have enqueued events behind this marker.
    hasTriggerRunSinceMarker = false;
    await enqueueMarker(getFirestore());
  });
}

/** Resolves after every trigger of earlier writes to `db`, including the triggers of their own writes. */
export async function waitForTriggers(db: Firestore): Promise<void> {
  const pendingFilePath = getPendingFilePath();
  writeFileSync(pendingFilePath, '');
  await enqueueMarker(db);
  while (existsSync(pendingFilePath)) await waitForTimeout(POLL_INTERVAL_MS);
}
