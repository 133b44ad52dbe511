import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { useJobFilterStore } from '../../../stores/job-filter-store';
import { buildDatesOff, buildHeldIntervals } from '../../factories/matching';
import { createFeedSteps, waitForJobs } from '../../support/feed-steps';
import { FORMAT_1_STORAGE } from '../../support/format-1';
import { press, setUpTestApp, typeText } from '../../support/test-app';

const app = setUpTestApp();
const { createJob, renderJobs } = createFeedSteps(app);

const BUSY_TUESDAY = { heldIntervals: buildHeldIntervals(['2027-01-12']) };

describe('with a job on each of three days', () => {
  beforeEach(() =>
    Promise.all([
      createJob('tuesday', { distanceKm: 3, ratePence: 1400 }),
      createJob('wednesday', { startDate: '2027-01-13', distanceKm: 2, ratePence: 2000 }),
      createJob('thursday', { startDate: '2027-01-14', distanceKm: 1.5, shiftStart: '15:00' }),
    ]),
  );

  test('Matches hides the job that is not a match', async () => {
    await renderJobs();

    await press('Matches', 'tab');

    await waitForJobs(['wednesday', 'thursday']);
  });

  test('the date strip takes several days', async () => {
    await renderJobs();

    await press('Tuesday 12 January', 'checkbox');
    await press('Thursday 14 January', 'checkbox');

    await waitForJobs(['tuesday', 'thursday']);
  });

  test('I’m free says how many jobs it hid', async () => {
    await renderJobs(BUSY_TUESDAY);

    await press('I’m free', 'checkbox');

    expect(await screen.findByText('1 hidden because you’re working')).toBeOnTheScreen();
    await waitForJobs(['wednesday', 'thursday']);
  });

  test('Show lists the hidden jobs again', async () => {
    await renderJobs(BUSY_TUESDAY);
    await press('I’m free', 'checkbox');

    await press('Show hidden jobs');

    await waitForJobs(['tuesday', 'wednesday', 'thursday']);
  });

  test('the sheet lists the jobs that it counted', async () => {
    await renderJobs();
    await press('Filters');

    await press(/^Evening/, 'checkbox');
    await press('Show 1 job');

    await waitForJobs(['thursday']);
  });

  test('the sheet changes the sort', async () => {
    await renderJobs();
    await press('Filters');

    await press('Nearest', 'radio');
    await press('Show 3 jobs');

    await waitForJobs(['thursday', 'wednesday', 'tuesday']);
  });

  test('Clear removes every filter in one tap', async () => {
    await renderJobs();
    await press('Wednesday 13 January', 'checkbox');
    await press('Filters');
    await typeText('Rate from', '20');
    await press('Show 1 job');

    await press('Clear filters');

    await waitForJobs(['tuesday', 'wednesday', 'thursday']);
  });
});

test('the date strip marks booked days and days off', async () => {
  await renderJobs({ ...BUSY_TUESDAY, availability: buildDatesOff(['2027-01-13']) });

  expect(await screen.findByRole('checkbox', { name: 'Tuesday 12 January, booked' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Wednesday 13 January, day off' })).toBeOnTheScreen();
});

test('the sheet explains an invalid rate', async () => {
  await renderJobs();
  await press('Filters');
  await typeText('Rate from', '9');

  await press('Show jobs');

  expect(await screen.findByText(/at least £10/)).toBeOnTheScreen();
});

describe('filters saved in format 1', () => {
  beforeEach(async () => {
    await AsyncStorage.setItem('hotpass.jobFilters', JSON.stringify(FORMAT_1_STORAGE['hotpass.jobFilters']));
    await useJobFilterStore.persist.rehydrate();
  });

  test('carry over', async () => {
    await renderJobs({ id: 'amara' });

    expect(await screen.findByText('Wed 13 Jan · Temp · £18+ · Best paid first')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Matches' })).toBeSelected();
  });

  test('lose a date that has passed', async () => {
    app.setTime(Date.parse('2027-01-14T08:00Z'));

    await renderJobs({ id: 'amara' });

    expect(await screen.findByRole('checkbox', { name: 'Any day' })).toBeChecked();
  });

  test('do not apply to another chef', async () => {
    await renderJobs();

    expect(await screen.findByRole('tab', { name: 'Show all' })).toBeSelected();
  });
});
