import { screen } from '@testing-library/react-native';

import { createFeedSteps, waitForJobs } from '../../support/feed-steps';
import { press, setUpTestApp, typeText } from '../../support/test-app';

const app = setUpTestApp();
const { server } = app;
const { createJob, fillJob, renderJobs } = createFeedSteps(app);

test('the empty feed widens the radius in one tap', async () => {
  await createJob('Millrace', { distanceKm: 20 });
  await renderJobs();

  await press('Widen to 25 km');

  await waitForJobs(['Millrace']);
});

describe('when Show all lists only a job under the chef’s rate', () => {
  let job;

  beforeEach(async () => {
    job = await createJob('Millrace', { ratePence: 1400 });
    await renderJobs({ id: 'amara' });
  });

  test('its offer lowers the minimum rate', async () => {
    await press('Lower my minimum to £14');

    expect(await screen.findByText('Matched')).toBeOnTheScreen();
  });

  test('the offer in Matches changes nothing once that job has closed', async () => {
    await press('Matches', 'tab');
    await screen.findByText(/^No jobs match yet/);
    await fillJob(job);

    await press('Lower my minimum to £14');

    await screen.findByText(/^Nothing is open at your level/);
    expect(await server.getDocument('chefProfiles', 'amara')).toMatchObject({ minRatePence: 1500 });
  });
});

test('saving preferences lists exactly the matches that it counted', async () => {
  await createJob('Saltmarsh', { ratePence: 1900 });
  await createJob('Millrace', { startDate: '2027-01-13', ratePence: 1800 });
  await renderJobs();
  await press('Wednesday 13 January', 'checkbox');
  await press(/^What you’re looking for/);
  await typeText('Minimum rate', '19');

  await press('Save and show 1 match');

  await waitForJobs(['Saltmarsh']);
});
