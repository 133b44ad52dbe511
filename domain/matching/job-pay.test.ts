import { buildJob, FEED_NOW } from '../../tests/factories/matching';
import { estimateJobPay } from './job-pay';

test('covers only the shifts that have not ended', () => {
  const job = buildJob('started', { type: 'long_temp', startDate: '2027-01-09', endDate: '2027-01-12' });

  expect(estimateJobPay(job, FEED_NOW)).toEqual({ shiftCount: 2, hoursPerShift: 8, grossPence: 25_600 });
});

test('is one day’s pay for a permanent role', () => {
  expect(estimateJobPay(buildJob('permanent', { type: 'perm' }), FEED_NOW).grossPence).toBe(12_800);
});
