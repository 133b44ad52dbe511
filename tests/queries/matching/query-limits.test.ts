/** The emulator does not enforce these limits of Firestore. */
import { readFileSync } from 'node:fs';

import { parseQueries } from '../../../dev/indexes/source-queries';
import { BOOKING_TYPES } from '../../../domain/core/work-types';

const FILE_NAME = 'lib/queries/matching.ts';
const RANGE_OPERATORS = ['<', '<=', '>', '>='];

const feedQueries = parseQueries(FILE_NAME, readFileSync(FILE_NAME, 'utf8')).filter(({ constraints }) =>
  constraints.some(({ fieldPath }) => fieldPath === 'nextStartsAt'),
);

test('each sort has 7 range fields, of the 10 allowed', () => {
  const rangeFieldCounts = feedQueries.map(({ constraints }) => {
    const ranges = constraints.filter(({ operator }) => RANGE_OPERATORS.includes(operator));
    return new Set(ranges.map(({ fieldPath }) => fieldPath)).size;
  });

  expect(rangeFieldCounts).toEqual([7, 7, 7]);
});

test('each sort has at most 60 filters and orders once `type in` is expanded, of the 100 allowed', () => {
  expect(feedQueries.map(({ constraints }) => constraints.length * BOOKING_TYPES.length)).toEqual([
    60, 60, 60,
  ]);
});
