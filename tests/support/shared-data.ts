import {
  clearEmulators,
  disableTriggers,
  enableTriggers,
  resetFirestore,
} from '../../dev/stack/emulator-api';

const LOAD_TIMEOUT_MS = 600_000;

/**
 * Runs `loadData` once for the file, whose tests then run without triggers. The emulator is reset
 * afterwards, because its queries also scan deleted documents, which would slow the worker's later files.
 */
export function setUpSharedData(loadData) {
  beforeAll(async () => {
    await disableTriggers();
    await resetFirestore();
    await clearEmulators();
    await loadData();
  }, LOAD_TIMEOUT_MS);

  afterAll(async () => {
    await resetFirestore();
    await enableTriggers();
  });
}
