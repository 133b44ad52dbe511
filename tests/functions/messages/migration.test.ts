import { threadMigration } from '../../../scripts/migrations/messages';
import { loadFormat1 } from '../../support/format-1';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

beforeEach(async () => {
  await loadFormat1(server);
  await threadMigration.run(server);
});

test('marks a format 1 thread that has a message', async () => {
  expect((await server.getDocument('threads', 'awards-banquet_maximilian')).hasMessages).toBe(true);
});

test('does not mark a format 1 thread without a message', async () => {
  expect(await server.getDocument('threads', 'called-off_amara')).not.toHaveProperty('hasMessages');
});

test('changes nothing when it runs again', async () => {
  expect(await threadMigration.run(server)).toBe(0);
});
