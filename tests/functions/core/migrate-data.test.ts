import { migrateData } from '../../../scripts/migrations';
import { migrateDocuments } from '../../../scripts/migrations/migration';
import { readDocuments, writeDocuments } from '../../support/database-dump';
import { FORMAT_1_DOCUMENTS, loadMigratedFormat1 } from '../../support/format-1';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

test('keeps every format 1 document', async () => {
  await loadMigratedFormat1(server);

  expect(Object.keys(await readDocuments(server.db))).toEqual(
    expect.arrayContaining(Object.keys(FORMAT_1_DOCUMENTS)),
  );
});

test('changes nothing in a second run', async () => {
  await loadMigratedFormat1(server);
  const migratedDocuments = await readDocuments(server.db);

  await migrateData(server);

  expect(await readDocuments(server.db)).toEqual(migratedDocuments);
});

test('changes only the remaining documents after an interruption', async () => {
  const entries = Array.from({ length: 120 }, (_, index) => [`items/${1000 + index}`, { index }]);
  await writeDocuments(server.db, Object.fromEntries(entries));
  const items = server.db.collection('items');
  const interruptedRun = migrateDocuments(items, ({ index }) => {
    if (index >= 100) throw new Error('Interrupted');
    return { isMigrated: true };
  });
  await expect(interruptedRun).rejects.toThrow('Interrupted');

  expect(await migrateDocuments(items, () => ({ isMigrated: true }))).toBe(20);
});
