import AsyncStorage from '@react-native-async-storage/async-storage';
import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';

import { saveDocuments } from '../../../dev/seed/writers';
import { addDays } from '../../../domain/core/calendar';
import { formatDate } from '../../../domain/core/format-dates';
import { getLondonDate } from '../../../domain/core/london-time';
import { DEFAULT_JOB_FILTERS } from '../../../domain/matching/feed/filters';
import { useJobFilterStore } from '../../../stores/job-filter-store';
import { createChef } from '../../factories/accounts';
import { buildJob } from '../../factories/matching';
import { press, setOnline, setUpTestApp, typeText } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();

const getFutureDate = (dayCount) => addDays(getLondonDate(server.now), dayCount);

/** The venue's name is the job's id. */
function createJob(id, overrides = {}) {
  return server.saveDocument(
    'bookings',
    buildJob(id, { startDate: getFutureDate(2), ...overrides }, server.now),
  );
}

function fillJob(job) {
  return server.saveDocument('bookings', {
    ...job,
    status: 'filled',
    hiredCount: 1,
    acceptsApplications: false,
  });
}

async function renderJobs(chefOverrides = {}) {
  const chef = await createChef(server, chefOverrides);
  return renderApp({ user: chef, path: '/chef/jobs' });
}

/** The list renders only the rows in view, so whole-list checks read its data. */
const getList = () => screen.UNSAFE_getByType(FlashList);
const getListedIds = () => getList().props.data.map(({ id }) => id);
const waitForJobs = (expectedIds) => waitFor(() => expect(getListedIds()).toEqual(expectedIds));

test('shows a newly posted job as matched, with its distance', async () => {
  await renderJobs();
  await screen.findByText(/We’ll alert you as soon as a match is posted/);

  await createJob('Saltmarsh', { distanceKm: 2.14 });

  const card = within(await screen.findByRole('button', { name: /^Saltmarsh/ }));
  expect(card.getByText('Matched')).toBeOnTheScreen();
  expect(card.getByText('2.1 km')).toBeOnTheScreen();
});

test('Matches only hides a job whose card says what differs', async () => {
  await createJob('Saltmarsh');
  await createJob('Millrace', { ratePence: 1350 });
  await renderJobs();
  await screen.findByText('£1.50 under your rate');

  await press('Matches only', 'tab');

  await waitForJobs(['Saltmarsh']);
});

test('combines the sort and filters, and clears them in one tap', async () => {
  const startDate = getFutureDate(3);
  await Promise.all([
    createJob('otherDay', { ratePence: 2000 }),
    createJob('far', { startDate, shiftStart: '10:00', ratePence: 2000, distanceKm: 9 }),
    createJob('near', { startDate, shiftStart: '11:00', ratePence: 2000, distanceKm: 3 }),
    createJob('lowRate', { startDate, shiftStart: '12:00' }),
    createJob('permanent', { startDate, shiftStart: '13:00', ratePence: 2000, type: 'perm' }),
  ]);
  await renderJobs();

  await press(formatDate(startDate, 'EEEE d MMMM'), 'radio');
  await press('Temp', 'checkbox');
  await press('Rate, any');
  await typeText('Lowest rate', '20');
  await press('Show jobs from £20');
  await press('Sort by, Soonest');
  await press(/^Nearest/, 'radio');
  await waitForJobs(['near', 'far']);
  await press('Clear filters');

  await waitForJobs(['otherDay', 'far', 'near', 'lowRate', 'permanent']);
});

test('loses and repeats no job when paging while bookings are added and filled', async () => {
  const jobs = Array.from({ length: 45 }, (_, index) =>
    buildJob(`job-${index}`, { startDate: getFutureDate(index + 3) }, server.now),
  );
  const jobIds = jobs.map(({ id }) => id);
  await saveDocuments(server, 'bookings', jobs);
  await renderJobs();
  await waitForJobs(jobIds.slice(0, 30));

  await Promise.all([createJob('added'), fillJob(jobs[29])]);
  await act(async () => getList().props.onEndReached());
  await waitFor(() => expect(getListedIds()).toContain('job-44'));
  await fillJob(jobs[44]);

  await waitForJobs(['added', ...jobIds.slice(0, 29), ...jobIds.slice(30, 44)]);
});

describe('saved filters', () => {
  async function restoreFilters(userId, filters) {
    const state = { userId, filters: { ...DEFAULT_JOB_FILTERS, ...filters } };
    await AsyncStorage.setItem('hotpass.jobFilters', JSON.stringify({ state, version: 1 }));
    await useJobFilterStore.persist.rehydrate();
  }

  test('are restored without a date that has passed', async () => {
    await restoreFilters('amara', { workType: 'perm', date: getFutureDate(-1) });

    await renderJobs({ id: 'amara' });

    expect(await screen.findByRole('checkbox', { name: 'Permanent' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Any day' })).toBeChecked();
  });

  test('are not inherited by another chef', async () => {
    await restoreFilters('amara', { workType: 'perm' });

    await renderJobs();

    expect(await screen.findByRole('checkbox', { name: 'Permanent' })).not.toBeChecked();
  });
});

describe('offline', () => {
  beforeEach(async () => {
    await createJob('Saltmarsh');
    await createJob('Millrace', { ratePence: 1350 });
    const gateways = await renderJobs();
    await screen.findByText('Millrace');
    await disableNetwork(gateways.db);
    await setOnline(gateways, false);
  });

  test('a filter applies to the cached jobs', async () => {
    await press('Matches only', 'tab');

    await waitForJobs(['Saltmarsh']);
  });

  test('a cached job opens', async () => {
    await press(/^Saltmarsh/);

    await screen.findByText('Why it fits you');
  });
});

test('widens the radius from the empty feed in one tap', async () => {
  await createJob('Millrace', { distanceKm: 20 });
  await renderJobs();
  await screen.findByText('1 job would match within 25 km.');

  await press('Widen to 25 km');

  await waitForJobs(['Millrace']);
});

test('counts the matches of edited preferences, then saves them', async () => {
  await createJob('Saltmarsh', { ratePence: 1900 });
  await createJob('Millrace', { ratePence: 1800 });
  await renderJobs();
  await press(/^What you’re looking for/);
  await screen.findByRole('button', { name: 'Save and show 2 matches' });

  await typeText('Minimum rate', '19');
  await press('Save and show 1 match');

  expect(await screen.findByText('£1.00 under your rate')).toBeOnTheScreen();
});

test('Job detail explains a criterion that is not met', async () => {
  await createJob('Millrace', { ratePence: 1350 });
  await renderJobs();

  await press(/Millrace/);

  expect(await screen.findByLabelText('Rate differs: £1.50 under your £15 minimum')).toBeOnTheScreen();
});

test('an open Job detail says when its job is filled', async () => {
  const job = await createJob('Saltmarsh');
  await renderApp({ user: await createChef(server), path: '/chef/job/Saltmarsh' });
  await screen.findByText('Why it fits you');

  await fillJob(job);

  expect(await screen.findByText('This job is no longer available')).toBeOnTheScreen();
});
