import { buildJob } from '../../../tests/factories/matching';
import { deriveFeedFields } from './feed-fields';

const parseInstant = (text) => text && Date.parse(`2027-${text}Z`);
const deriveFieldsAt = (job, time) => deriveFeedFields(job, parseInstant(time));

describe('a Tuesday and Thursday booking', () => {
  const job = buildJob('long', { type: 'long_temp', endDate: '2027-01-14', workingWeekdays: [2, 4] });

  test.each([
    ['01-11T08:00', '01-12T09:00', '01-12T17:30'],
    ['01-12T17:29', '01-12T09:00', '01-12T17:30'],
    ['01-12T17:30', '01-14T09:00', null],
    ['01-14T17:30', '01-14T17:30', null],
  ])('at %s has nextStartsAt %s and feedRefreshAt %s', (time, nextStart, refreshTime) => {
    expect(deriveFieldsAt(job, time)).toMatchObject({
      nextStartsAt: parseInstant(nextStart),
      feedRefreshAt: parseInstant(refreshTime),
    });
  });
});

describe('a permanent role', () => {
  const job = buildJob('permanent', { type: 'perm' });

  test('sorts by its start until the end of its start date', () => {
    expect(deriveFieldsAt(job, '01-12T23:59')).toMatchObject({
      nextStartsAt: parseInstant('01-12T09:00'),
      feedRefreshAt: parseInstant('01-13T00:00'),
    });
  });

  test('sorts by the end of its listing afterwards', () => {
    expect(deriveFieldsAt(job, '01-13T00:00')).toMatchObject({
      nextStartsAt: parseInstant('04-11T08:00'),
      feedRefreshAt: null,
    });
  });

  test('is relevant until its start when its listing ends earlier', () => {
    const summerJob = buildJob('summer', { type: 'perm', startDate: '2027-07-01' });

    expect(deriveFieldsAt(summerJob, '01-11T08:00').relevantUntil).toBe(parseInstant('07-01T08:00'));
  });
});
