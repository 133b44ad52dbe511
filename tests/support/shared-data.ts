import { setUpTestApp } from './test-app';

const LOAD_TIMEOUT_MS = 600_000;

/** Returns the result of `setUpTestApp` for a file whose tests share the data of one `loadData(server)`, without triggers. */
export function setUpAppWithSharedData(loadData, { startTime } = {}) {
  const testApp = setUpTestApp({ isClearedBeforeEach: false, startTime });

  beforeAll(async () => {
    await testApp.server.clearProject();
    await loadData(testApp.server);
  }, LOAD_TIMEOUT_MS);

  return testApp;
}
