import { describeHigherRates, formatChefCount, maskChefCount } from './match-count';

test.each([
  [4, 0, 0],
  [23, 0, 20],
  [23, 4, 20],
  [23, 5, 15],
  [8, 8, 0],
])(
  'masks %i matching chefs, %i of them unavailable, as %i',
  (matchingCount, unavailableCount, expectedCount) => {
    expect(maskChefCount({ matchingCount, unavailableCount })).toBe(expectedCount);
  },
);

test.each([
  [0, null],
  [20, 'about 20'],
  [19, 'about 15'],
  [50, 'about 50'],
  [55, 'over 50'],
])('formats the count %i as %s', (chefCount, expectedText) => {
  expect(formatChefCount(chefCount)).toBe(expectedText);
});

test.each([
  [[5, 10, 15], 'about 10 at £17.00 · about 15 at £18.00'],
  [[5, 10, 10], 'about 10 at £17.00'],
  [[0, 0, 5], 'about 5 at £18.00'],
  [[50, 55, 55], 'over 50 at £17.00'],
  [[10, 5, 10], null],
  [[0, 0, 0], null],
])('describes the counts %j at £16, £17 and £18 as %s', (chefCounts, expectedText) => {
  const counts = chefCounts.map((chefCount, index) => ({ chefCount, ratePence: 1600 + 100 * index }));

  expect(describeHigherRates(counts)).toBe(expectedText);
});
