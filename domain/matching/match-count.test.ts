import { describeHigherRates } from './match-count';

test.each([
  [[5, 7, 10], '7 at £17.00 · 10 at £18.00'],
  [[5, 7, 7], '7 at £17.00'],
  [[0, 0, 6], '6 at £18.00'],
  [[50, 51, 51], '50+ at £17.00'],
  [[0, 0, 0], 'It’s the same at £1 and £2 more.'],
])('describes the counts %j at £16, £17 and £18 as %s', (chefCounts, expectedText) => {
  const counts = chefCounts.map((chefCount, index) => ({ chefCount, ratePence: 1600 + 100 * index }));

  expect(describeHigherRates(counts)).toBe(expectedText);
});
