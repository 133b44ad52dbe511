import { addAdjustmentsToDrafts, appendAdjustmentLines } from './document-drafts';

const listAmounts = (shiftAmounts, adjustmentAmounts) =>
  appendAdjustmentLines(
    shiftAmounts.map((grossPence) => ({ grossPence })),
    adjustmentAmounts.map((grossPence) => ({ grossPence })),
  ).map(({ grossPence }) => grossPence);

test('a reduction can take a document to exactly 0', () => {
  expect(listAmounts([1000], [-1000])).toEqual([1000, -1000]);
});

test('a later increase can absorb an earlier reduction', () => {
  expect(listAmounts([], [-500, 800])).toEqual([800, -500]);
});

test('a reduction that is too large does not block a smaller one', () => {
  expect(listAmounts([1000], [-1500, -400])).toEqual([1000, -400]);
});

test('a reduction waits if its refunded fee would take the total below 0', () => {
  const shiftLine = { grossPence: 1000 };

  expect(appendAdjustmentLines([shiftLine], [{ grossPence: -1000, feeBasisPoints: 1500 }])).toEqual([
    shiftLine,
  ]);
});

test('a party with only a reduction gets no document', () => {
  expect(addAdjustmentsToDrafts([], [{ partyId: 'chef', line: { grossPence: -500 } }])).toEqual([]);
});
