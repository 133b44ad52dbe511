import { listSourceQueries, type Constraint, type SourceQuery } from './source-queries';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];
const ORDER_OPERATORS = ['asc', 'desc'];

function buildIndexField({ fieldPath, operator }: Constraint) {
  if (operator === 'array-contains') return { fieldPath, arrayConfig: 'CONTAINS' };
  return { fieldPath, order: operator === 'desc' ? 'DESCENDING' : 'ASCENDING' };
}

/** Returns null when single-field indexes serve the query: it has one field, or only equality filters. */
export function deriveIndex({ location, collectionId, constraints }: SourceQuery) {
  const equalities = constraints.filter(({ operator }) => EQUALITY_OPERATORS.includes(operator));
  const orderings = constraints.filter(({ operator }) => ORDER_OPERATORS.includes(operator));
  const indexed = [
    ...equalities.sort((first, second) => first.fieldPath.localeCompare(second.fieldPath)),
    ...orderings,
  ];
  const unorderedRange = constraints.find(
    ({ fieldPath }) => !indexed.some((other) => other.fieldPath === fieldPath),
  );
  if (unorderedRange) throw new Error(`${location}: range field ${unorderedRange.fieldPath} has no orderBy`);
  if (orderings.length === 0 || indexed.length === 1) return null;
  return { collectionGroup: collectionId, queryScope: 'COLLECTION', fields: indexed.map(buildIndexField) };
}

/** Returns the `indexes` of firestore.indexes.json, without duplicates and in a stable order. */
export function listRequiredIndexes(): unknown[] {
  const serializedIndexes = listSourceQueries()
    .flatMap((query) => deriveIndex(query) ?? [])
    .map((index) => JSON.stringify(index));
  return [...new Set(serializedIndexes)].sort().map((text): unknown => JSON.parse(text));
}
