import { buildFeedCriteria, buildJob } from '../../../tests/factories/matching';
import { buildFeedPage, collectJobs } from './paging';

const buildJobs = (count, overrides = {}) =>
  Array.from({ length: count }, (_, index) => buildJob(`job-${index}`, overrides));

async function listRequestedWindowSizes(criteria, getWindow) {
  const windowSizes = [];
  await collectJobs(criteria, 20, async (windowSize) => {
    windowSizes.push(windowSize);
    return getWindow(windowSize);
  });
  return windowSizes;
}

test('stops at the first window that has enough jobs', async () => {
  expect(await listRequestedWindowSizes(buildFeedCriteria(), buildJobs)).toEqual([30]);
});

test('doubles the limit until a window is not full', async () => {
  const distantJobs = buildJobs(70, { distanceKm: 11 });

  const windowSizes = await listRequestedWindowSizes(buildFeedCriteria(), (limitCount) =>
    distantJobs.slice(0, limitCount),
  );

  expect(windowSizes).toEqual([30, 60, 120]);
});

test('doubles the radius up to the chef’s own', async () => {
  expect(await listRequestedWindowSizes(buildFeedCriteria({ sortKey: 'distance' }), () => [])).toEqual([
    1, 2, 4, 8, 10,
  ]);
});

test('the distance sort holds back a job beyond the current radius', () => {
  const jobs = [buildJob('inside', { distanceKm: 1.9 }), buildJob('beyond', { distanceKm: 2.1 })];

  const page = buildFeedPage(jobs, buildFeedCriteria({ sortKey: 'distance' }), 2);

  expect(page.jobs.map(({ id }) => id)).toEqual(['inside']);
});
