import { formatWeek, listWeeklyEarnings } from './pay-weeks';

const TODAY = '2027-01-13';

test.each([
  ['2027-01-04', '4–10 January'],
  ['2026-12-28', '28 Dec – 3 Jan'],
])('formats the week of %s as %s', (weekStart, expectedText) => {
  expect(formatWeek(weekStart)).toBe(expectedText);
});

test('adds a supplementary statement to its week, and shows a week without work as 0', () => {
  const statements = [
    { weekStart: '2027-01-04', totalPence: 100 },
    { weekStart: '2027-01-04', totalPence: 20 },
    { weekStart: '2026-12-21', totalPence: 300 },
    { weekStart: '2026-11-23', totalPence: 999 },
  ];

  const weeks = listWeeklyEarnings(statements, TODAY);

  expect(weeks.map((week) => week.totalPence)).toEqual([0, 0, 0, 300, 0, 120]);
});

test('leaves out last week until it has a statement', () => {
  const weeks = listWeeklyEarnings([{ weekStart: '2026-12-14', totalPence: 100 }], TODAY);

  expect(weeks.at(-1)?.weekStart).toBe('2026-12-28');
});
