import { screen } from '@testing-library/react-native';

import { createChef } from '../../factories/accounts';
import { createHiredChef, createPostedBooking } from '../../factories/hiring';
import { buildDatesOff, buildHeldIntervals } from '../../factories/matching';
import { createFeedSteps } from '../../support/feed-steps';
import { press, setUpTestApp } from '../../support/test-app';

const app = setUpTestApp();
const { server, renderApp } = app;
const { createJob, fillJob, renderJobs } = createFeedSteps(app);

const JOB_PATH = '/chef/job/Saltmarsh';

async function renderJobDetail(jobOverrides = {}, chefOverrides = {}) {
  const job = await createJob('Saltmarsh', jobOverrides);
  await renderJobs(chefOverrides, JOB_PATH);
  return job;
}

test('explains a criterion that is not met', async () => {
  await renderJobDetail({ ratePence: 1350 });

  expect(await screen.findByLabelText('Rate differs: £1.50 under your £15 minimum')).toBeOnTheScreen();
});

test('shows holiday pay as an addition to the gross pay', async () => {
  await renderJobDetail();

  expect(await screen.findByText('£128.00 gross')).toBeOnTheScreen();
  expect(screen.getByText('+ £15.45 holiday pay')).toBeOnTheScreen();
});

test('names the dates that clash', async () => {
  const heldIntervals = buildHeldIntervals(['2027-01-13', '2027-01-15']);

  await renderJobDetail({ type: 'long_temp', endDate: '2027-01-16' }, { heldIntervals });

  expect(await screen.findByText('You’re working Wed 13 Jan and Fri 15 Jan.')).toBeOnTheScreen();
});

test('a day off warns and does not block Apply', async () => {
  await renderJobDetail({}, { availability: buildDatesOff(['2027-01-12']) });
  await screen.findByText('Falls on a day off');

  await press('Apply');

  expect(await screen.findByText('Applied')).toBeOnTheScreen();
});

test('replaces “Why it fits you” with a notice when the job is filled', async () => {
  const job = await renderJobDetail();
  await screen.findByText('Why it fits you');

  await fillJob(job);

  await screen.findByText('This job is no longer available');
  expect(screen.queryByText('Why it fits you')).not.toBeOnTheScreen();
});

test('does not show a blocked client’s job', async () => {
  await renderJobDetail({ clientId: 'blocked' }, { blockedClientIds: ['blocked'] });

  await screen.findByText('This job isn’t available to you');
  expect(screen.queryByText('Saltmarsh')).not.toBeOnTheScreen();
});

test('offers Report and Block', async () => {
  await renderJobDetail();

  await press('More options');

  expect(await screen.findByRole('button', { name: /^Report this job/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Block Saltmarsh/ })).toBeOnTheScreen();
});

test('a suspended chef sees why instead of Apply', async () => {
  await createJob('Saltmarsh');
  const suspension = { reason: 'Your visa has expired.', suspendedAt: server.now };
  const chef = await createChef(server, { isSuspended: true }, { suspension });

  await renderApp({ user: chef, path: JOB_PATH });

  await screen.findByText('Your visa has expired.');
  await screen.findByText('You can’t apply for jobs');
  expect(screen.queryByRole('button', { name: 'Apply' })).not.toBeOnTheScreen();
});

describe('for a hired chef, while the booking has another vacancy', () => {
  beforeEach(async () => {
    const { booking } = await createPostedBooking(server, { chefsNeeded: 2 });
    const { chef } = await createHiredChef(server, booking);
    await renderApp({ user: chef, path: `/chef/job/${booking.id}` });
    await screen.findByText('The job is yours');
  });

  test('shows no match or estimated pay', () => {
    expect(screen.queryByText(/Why it fits you|gross/)).not.toBeOnTheScreen();
  });

  test('opens the next shift', async () => {
    await press(/^Tomorrow/);

    expect(screen).toHavePathname(expect.stringMatching(/^\/chef\/shift\/.+_2027-01-12$/));
  });
});
