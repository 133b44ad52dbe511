import { DEV_PUSH_COLLECTION } from '../../../dev/dev-collections';
import { saveDocuments } from '../../../dev/seed/writers/document-writers';
import { createChef } from '../../factories/accounts';
import { buildDailyJobs } from '../../factories/matching';
import { setUpTestApp } from '../../support/test-app';

const { server, renderApp } = setUpTestApp({ hasTriggers: true });

test('the app starts after each trigger of the setup, and the triggers of their writes', async () => {
  const chef = await createChef(server);
  // Each job's trigger adds an alert, whose trigger sends a push.
  await saveDocuments(server, 'bookings', buildDailyJobs(8));
  let pushCount;

  await renderApp({
    user: chef,
    configureGateways: async () => {
      pushCount = (await server.listDocuments(DEV_PUSH_COLLECTION)).length;
    },
  });

  expect(pushCount).toBe(8);
});
