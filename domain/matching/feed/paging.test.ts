import { buildDailyJobs, buildFeedCriteria, FEED_NOW } from '../../../tests/factories/matching';
import { reduceFeedPaging, resolveFeedPaging } from './paging';

const criteria = buildFeedCriteria();

function buildLoadEvent(size, jobCount, jobOverrides = {}) {
  return {
    type: 'windowLoaded',
    criteria,
    window: { size, bookings: buildDailyJobs(jobCount, jobOverrides) },
  };
}

const FULL_PAGE_EVENT = buildLoadEvent(30, 30);
const END_EVENT = { type: 'endReached', criteria, listedCount: 30 };
const reduceEvents = (...events) => events.reduce(reduceFeedPaging, null);

test('starts with a limit of 30 and no visible window', () => {
  expect(resolveFeedPaging(null, criteria)).toMatchObject({ windowSize: 30, visibleWindow: null });
});

test('shows a window that lists enough jobs', () => {
  expect(reduceEvents(FULL_PAGE_EVENT)).toMatchObject({ windowSize: 30, visibleWindow: { size: 30 } });
});

test('shows a short window when no more jobs exist', () => {
  expect(reduceEvents(buildLoadEvent(30, 3))).toMatchObject({ windowSize: 30, visibleWindow: { size: 30 } });
});

test('doubles a full window that lists too few jobs, without showing it', () => {
  expect(reduceEvents(buildLoadEvent(30, 30, { distanceKm: 11 }))).toMatchObject({
    windowSize: 60,
    visibleWindow: null,
  });
});

test('keeps the visible window while the next one loads', () => {
  expect(reduceEvents(FULL_PAGE_EVENT, END_EVENT)).toMatchObject({
    windowSize: 60,
    visibleWindow: { size: 30 },
  });
});

test('doubles once for repeated endReached events', () => {
  expect(reduceEvents(FULL_PAGE_EVENT, END_EVENT, END_EVENT).windowSize).toBe(60);
});

test('shows the larger window when it loads', () => {
  expect(reduceEvents(FULL_PAGE_EVENT, END_EVENT, buildLoadEvent(60, 45)).visibleWindow.size).toBe(60);
});

test('ignores a late result of a smaller window', () => {
  expect(
    reduceEvents(FULL_PAGE_EVENT, END_EVENT, buildLoadEvent(60, 45), FULL_PAGE_EVENT).visibleWindow.size,
  ).toBe(60);
});

test('ignores endReached before the first window', () => {
  expect(reduceEvents(END_EVENT)).toMatchObject({ windowSize: 30, requiredCount: 20 });
});

test('does not grow past the last job', () => {
  expect(reduceEvents(buildLoadEvent(30, 25), { ...END_EVENT, listedCount: 25 }).windowSize).toBe(30);
});

test('restarts when a filter changes', () => {
  const paging = resolveFeedPaging(
    reduceEvents(FULL_PAGE_EVENT, END_EVENT),
    buildFeedCriteria({ sortKey: 'distance' }),
  );

  expect(paging).toMatchObject({ windowSize: 1, requiredCount: 20, visibleWindow: null });
});

test('does not restart when only the time changes', () => {
  const paging = reduceEvents(FULL_PAGE_EVENT, END_EVENT);

  expect(resolveFeedPaging(paging, { ...criteria, now: FEED_NOW + 60_000 })).toBe(paging);
});
