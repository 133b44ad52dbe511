/**
 * Cancels the file's pending timeouts after its last test. The query cache
 * (14 days) and Firestore's transport (45 s) each leave some that no API cancels.
 */
export function clearTimeoutsAfterAll() {
  const nodeSetTimeout = globalThis.setTimeout;
  const timeoutIds = [];

  beforeAll(() => {
    globalThis.setTimeout = (...args) => {
      const timeoutId = nodeSetTimeout(...args);
      timeoutIds.push(timeoutId);
      return timeoutId;
    };
  });

  afterAll(() => {
    globalThis.setTimeout = nodeSetTimeout;
    for (const timeoutId of timeoutIds) clearTimeout(timeoutId);
  });
}
