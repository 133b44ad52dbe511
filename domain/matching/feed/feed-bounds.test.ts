import { buildFeedCriteria } from '../../../tests/factories/matching';
import { buildFeedBounds } from './feed-bounds';

const buildBounds = (filters) => buildFeedBounds(buildFeedCriteria(filters), 10);

test('the time bound without a date is the start of today', () => {
  expect(buildBounds({}).minRelevantUntil).toBe(Date.parse('2027-01-11T00:00:00Z'));
});

test('dates become the range of days that spans them', () => {
  expect(buildBounds({ dates: ['2027-01-15', '2027-01-13'] })).toMatchObject({
    minRelevantUntil: Date.parse('2027-01-13T00:00:00Z'),
    nextStartsBefore: Date.parse('2027-01-16T00:00:00Z'),
  });
});

test('start periods become the range of times that spans them', () => {
  expect(buildBounds({ startPeriods: ['evening', 'midday'] })).toMatchObject({
    shiftStartFrom: '11:00',
    shiftStartBefore: '24:00',
  });
});

test('the level range ends at the chef’s own level', () => {
  expect(buildBounds({ levels: ['head', 'cdp'] })).toMatchObject({ minLevelRank: 3, maxLevelRank: 4 });
});
