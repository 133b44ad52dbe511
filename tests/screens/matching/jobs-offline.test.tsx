import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { disableNetwork } from 'firebase/firestore';

import { saveDocuments } from '../../../dev/seed/writers/document-writers';
import { createChef } from '../../factories/accounts';
import { buildDailyJobs } from '../../factories/matching';
import { createFeedSteps, scrollToEnd, waitForJobs } from '../../support/feed-steps';
import { press, setOnline, setUpTestApp } from '../../support/test-app';

const app = setUpTestApp();
const { server, renderApp } = app;
const { createJob, fillJob, renderJobs } = createFeedSteps(app);

async function disconnect(gateways) {
  await disableNetwork(gateways.db);
  await setOnline(gateways, false);
}

describe('after a match and a lower-paid job were listed', () => {
  let gateways;
  let matchedJob;

  beforeEach(async () => {
    matchedJob = await createJob('Saltmarsh');
    await createJob('Millrace', { startDate: '2027-01-13', ratePence: 1350 });
    gateways = await renderJobs();
    await waitForJobs(['Saltmarsh', 'Millrace']);
  });

  test('a new filter applies to the seen jobs', async () => {
    await disconnect(gateways);

    await press('Wednesday 13 January', 'checkbox');

    await waitForJobs(['Millrace']);
  });

  test('an empty result says that more jobs may exist', async () => {
    await disconnect(gateways);

    await press('Friday 15 January', 'checkbox');

    expect(await screen.findByText('No saved jobs to show')).toBeOnTheScreen();
  });

  test('a seen job opens from a link, without a tap on its card', async () => {
    await disconnect(gateways);

    await act(async () => router.navigate('/chef/job/Saltmarsh'));

    expect(await screen.findByText('Why it fits you')).toBeOnTheScreen();
  });

  test('a job that closed under one filter does not return under another', async () => {
    await press('Matches', 'tab');
    await waitForJobs(['Saltmarsh']);
    await fillJob(matchedJob);
    await screen.findByText(/^No jobs match yet/);
    await disconnect(gateways);

    await press('Show all', 'tab');

    await waitForJobs(['Millrace']);
  });
});

test('a brief reopening keeps the jobs of later pages', async () => {
  const jobs = buildDailyJobs(47);
  const jobIds = jobs.map(({ id }) => id);
  await saveDocuments(server, 'bookings', jobs);
  const chef = await createChef(server);
  await renderApp({ user: chef, path: '/chef/jobs' });
  await waitForJobs(jobIds.slice(0, 30));
  await scrollToEnd();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`hotpass.cache.${chef.id}`)).toContain('"bookings","job-46"'),
  );
  await createJob('added');
  const gateways = await renderApp({ user: chef, path: '/chef/jobs' });
  await waitForJobs(['added', ...jobIds.slice(0, 29)]);

  await disconnect(gateways);

  await waitForJobs(['added', ...jobIds]);
});
