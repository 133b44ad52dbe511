import { indexes } from '../../firestore.indexes.json';
import { deriveIndex, listRequiredIndexes } from './required-indexes';
import { parseQueries } from './source-queries';

const deriveIndexes = (sourceText) => parseQueries('example.ts', sourceText).map(deriveIndex);

const SHIFTS_INDEX = {
  collectionGroup: 'shifts',
  queryScope: 'COLLECTION',
  fields: [
    { fieldPath: 'chefId', order: 'ASCENDING' },
    { fieldPath: 'endsAt', order: 'DESCENDING' },
  ],
};

test('firestore.indexes.json has an entry for every compound query (run `npm run indexes:write`)', () => {
  expect(indexes).toEqual(listRequiredIndexes());
});

test('derives the index of an app query', () => {
  expect(
    deriveIndexes(`query(getCollection(db, 'shifts'), where('chefId', '==', id), orderBy('endsAt', 'desc'))`),
  ).toEqual([SHIFTS_INDEX]);
});

test('derives the index of a server query', () => {
  expect(
    deriveIndexes(`getCollection(db, 'shifts').where('chefId', '==', id).orderBy('endsAt', 'desc').limit(5)`),
  ).toEqual([SHIFTS_INDEX]);
});

test('includes the constraints that a query spreads from a function', () => {
  const sourceText = `function buildFilters() { return [where('chefId', '==', id)]; }
    query(getCollection(db, 'shifts'), ...buildFilters(), orderBy('endsAt', 'desc'));`;

  expect(deriveIndexes(sourceText)).toEqual([SHIFTS_INDEX]);
});

test('needs no composite index for equality filters alone', () => {
  expect(
    deriveIndexes(`getCollection(db, 'shifts').where('chefId', '==', id).where('status', 'in', statuses)`),
  ).toEqual([null]);
});

test('rejects a range filter without an orderBy', () => {
  expect(() => deriveIndexes(`getCollection(db, 'shifts').where('endsAt', '>', now)`)).toThrow(
    'endsAt has no orderBy',
  );
});

test('rejects a query that is built in several steps', () => {
  expect(() => deriveIndexes(`shifts.where('chefId', '==', id)`)).toThrow('starts at getCollection');
});
