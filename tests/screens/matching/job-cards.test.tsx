import { screen } from '@testing-library/react-native';

import { buildApplication } from '../../../dev/builders/applications';
import { saveDocuments } from '../../../dev/seed/writers/document-writers';
import { createChef } from '../../factories/accounts';
import { buildDailyJobs, buildHeldIntervals, FEED_NOW } from '../../factories/matching';
import { createFeedSteps, findCard, scrollToEnd, waitForJobs } from '../../support/feed-steps';
import { setUpTestApp } from '../../support/test-app';

const app = setUpTestApp();
const { server, renderApp } = app;
const { createJob, fillJob, renderJobs } = createFeedSteps(app);

test('lists a job that is posted while the feed is open', async () => {
  await renderJobs();
  await screen.findByText(/We’ll alert you as soon as a match is posted/);

  await createJob('Saltmarsh');

  await waitForJobs(['Saltmarsh']);
});

test('a card shows the match, area, distance and gross pay', async () => {
  await createJob('Saltmarsh', { distanceKm: 2.14, venueTown: 'Borough' });
  await renderJobs();

  const card = await findCard('Saltmarsh');

  for (const text of ['Matched', 'Chef de partie · Borough', '2.1 km', '£128.00 gross']) {
    expect(card.getByText(text)).toBeOnTheScreen();
  }
});

test('a card says what differs from the chef’s preferences', async () => {
  await createJob('Millrace', { ratePence: 1350 });
  await renderJobs();

  expect((await findCard('Millrace')).getByText('£1.50 under your rate')).toBeOnTheScreen();
});

test('a clashing card leads with the clash', async () => {
  await createJob('Saltmarsh');
  await renderJobs({ heldIntervals: buildHeldIntervals(['2027-01-12']) });

  expect(
    await screen.findByRole('button', { name: /^Clashes with your shift on Tue 12 Jan/ }),
  ).toBeOnTheScreen();
});

test('a card shows an application that is older than 40 others', async () => {
  const chef = await createChef(server);
  await saveDocuments(server, 'applications', [
    buildApplication(await createJob('Saltmarsh'), chef, { updatedAt: 1 }),
    ...buildDailyJobs(40).map((job) => buildApplication(job, chef, { updatedAt: FEED_NOW })),
  ]);
  await renderApp({ user: chef, path: '/chef/jobs' });

  expect(await (await findCard('Saltmarsh')).findByText('Applied')).toBeOnTheScreen();
});

test('a job outside the radius shows as Invited', async () => {
  const { id: bookingId, clientId, endsAt } = await createJob('Millrace', { distanceKm: 40 });
  await server.saveDocument('invitations', {
    id: 'Millrace_amara',
    bookingId,
    chefId: 'amara',
    clientId,
    isFromClient: true,
    endsAt,
    createdAt: FEED_NOW,
  });
  await renderJobs({ id: 'amara' });

  expect((await findCard('Millrace')).getByText('Invited')).toBeOnTheScreen();
});

test('a blocked client’s job is not listed', async () => {
  await Promise.all([createJob('Saltmarsh'), createJob('Millrace', { clientId: 'blocked' })]);

  await renderJobs({ blockedClientIds: ['blocked'] });

  await waitForJobs(['Saltmarsh']);
});

test('loses and repeats no job when bookings change during paging', async () => {
  const jobs = buildDailyJobs(45);
  const jobIds = jobs.map(({ id }) => id);
  await saveDocuments(server, 'bookings', jobs);
  await renderJobs();
  await waitForJobs(jobIds.slice(0, 30));

  await Promise.all([createJob('added'), fillJob(jobs[29])]);
  await scrollToEnd();

  await waitForJobs(['added', ...jobIds.slice(0, 29), ...jobIds.slice(30)]);
});
