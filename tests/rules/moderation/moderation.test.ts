import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import {
  buildBlocksQuery,
  buildOpenReportsQuery,
  buildOwnBlockQuery,
  buildPersonReportsQuery,
} from '../../../lib/queries/moderation';
import { setUpRules } from '../../support/test-rules';

const { saveDocuments, listAllowedActors } = setUpRules();

describe.each([
  ['blocks/chef_client', { blockerId: 'chef', blockedId: 'client' }, ['chef']],
  ['reports/report', { reporterId: 'chef', authorId: 'client', status: 'open' }, ['recruiter']],
])('%s', (path, data, expectedReaders) => {
  test(`is readable only by the ${expectedReaders[0]}`, async () => {
    await saveDocuments({ [path]: data });

    expect(await listAllowedActors((db) => getDocFromServer(doc(db, path)))).toEqual(expectedReaders);
  });

  test('cannot be created', async () => {
    expect(await listAllowedActors((db) => setDoc(doc(db, path), data))).toEqual([]);
  });

  test.each([
    ['updated', (db) => updateDoc(doc(db, path), { status: 'dismissed' })],
    ['deleted', (db) => deleteDoc(doc(db, path))],
  ])('cannot be %s', async (_description, write) => {
    await saveDocuments({ [path]: data });

    expect(await listAllowedActors(write)).toEqual([]);
  });
});

test.each([
  ['a chef’s blocks', ['chef'], (db) => buildBlocksQuery(db, 'chef', 30)],
  ['a client’s block of a chef', ['client'], (db) => buildOwnBlockQuery(db, 'client', 'chef')],
  ['all blocks', [], (db) => collection(db, 'blocks')],
  ['the open reports', ['recruiter'], (db) => buildOpenReportsQuery(db, 30)],
  ['a client’s reports', ['recruiter'], (db) => buildPersonReportsQuery(db, 'client', 5)],
])('%s can be listed by exactly %j', async (_description, expectedReaders, buildQuery) => {
  expect(await listAllowedActors((db) => getDocsFromServer(buildQuery(db)))).toEqual(expectedReaders);
});
