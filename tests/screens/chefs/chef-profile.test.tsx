import { screen, waitFor } from '@testing-library/react-native';

import { createChef, createClient, createRecruiter, createUser } from '../../factories/accounts';
import { createPendingChef, createRating } from '../../factories/chefs';
import { buildJob } from '../../factories/matching';
import {
  completeBankStep,
  completeDetailsStep,
  completeExperienceStep,
  completePreferencesStep,
  completeRightToWorkStep,
} from '../../support/chef-setup-steps';
import { press, setUpTestApp, typeText } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();

function waitForProfile(chef, expectedFields) {
  return waitFor(async () =>
    expect(await server.getDocument('chefProfiles', chef.id)).toMatchObject(expectedFields),
  );
}

describe('setup', () => {
  beforeEach(async () => {
    await renderApp({ user: await createUser(server, { phone: null, hasCompletedSetup: false }) });
  });

  test('keeps the typed values when going back a step', async () => {
    await completeDetailsStep();
    await screen.findByText('Your cooking');

    await press('Back');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Sam Rivera');
  });

  test('returns to the postcode when the server cannot find it', async () => {
    await completeDetailsStep();
    await completeExperienceStep();
    await completePreferencesStep('ZZ9 9ZZ');
    await completeRightToWorkStep();

    await completeBankStep();

    expect(await screen.findByLabelText('Home postcode')).toHaveDisplayValue('ZZ9 9ZZ');
    expect(screen.getByText('We couldn’t find that postcode. Check it and try again.')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('asks before a name change returns a verified chef to pending', async () => {
    const chef = await createChef(server);
    await renderApp({ user: chef, path: '/chef/profile' });
    await press(/^Name and phone/);
    await typeText('Full name', 'Amara Bello');

    await press('Save');
    await press('Save and resubmit');

    expect(await screen.findByText('Our team is checking it')).toBeOnTheScreen();
  });

  test('shows the counted matches after saving preferences', async () => {
    await server.saveDocument('bookings', buildJob('Saltmarsh', {}, server.now));
    await renderApp({ user: await createChef(server), path: '/chef/profile' });
    await press(/^What you’re looking for/);

    await press('Save and show 1 match');

    await waitFor(() => expect(screen).toHavePathname('/chef/jobs'));
  });

  test('points to the phone settings when camera access is denied', async () => {
    await renderApp({
      user: await createChef(server),
      path: '/chef/edit/certificate',
      configureGateways: ({ photos }) => (photos.result = { status: 'denied' }),
    });

    await press('Take a photo with the camera');

    expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });

  test('lets a rejected chef read the reason and resubmit', async () => {
    const chef = await createChef(server, {
      verification: 'rejected',
      rejectReason: 'The photo is blurred.',
    });
    await renderApp({ user: chef, path: '/chef/profile' });
    await screen.findByText('The photo is blurred.');

    await press('Resubmit for verification');

    expect(await screen.findByText('Our team is checking it')).toBeOnTheScreen();
  });
});

test('shows a client the short name and the reviews', async () => {
  await createRating(server, { id: 'chef' });
  await createChef(server, { id: 'chef' });

  await renderApp({ user: await createClient(server), path: '/client/chef/chef' });

  expect(await screen.findByText('“Calm on the pass.”')).toBeOnTheScreen();
  expect(screen.getByText('Amara O.')).toBeOnTheScreen();
});

describe('verification', () => {
  test('lists pending chefs oldest first', async () => {
    await createPendingChef(server, { fullName: 'Newer Applicant', submittedAt: server.now });
    await createPendingChef(server, { fullName: 'Older Applicant', submittedAt: server.now - 1000 });
    await createChef(server, { fullName: 'Verified Applicant' });

    await renderApp({ user: await createRecruiter(server) });

    const names = await screen.findAllByText(/Applicant$/);
    expect(names.map(({ props }) => props.children)).toEqual(['Older Applicant', 'Newer Applicant']);
  });

  test('rejects a chef with the typed reason', async () => {
    const chef = await createPendingChef(server);
    await renderApp({ user: await createRecruiter(server), path: `/staff/verification/${chef.id}` });
    await press('Reject');
    await typeText('Reason', 'The photo is blurred.');

    await press('Reject chef');

    await waitForProfile(chef, { verification: 'rejected', rejectReason: 'The photo is blurred.' });
  });

  test('offers Approve at once for a resubmitted profile whose earlier version is cached', async () => {
    const chef = await createPendingChef(server);
    await renderApp({ user: await createRecruiter(server) });
    await press(/Amara Okafor/);
    await screen.findByRole('button', { name: 'Approve' });
    await press('Back');
    await server.saveDocument('chefProfiles', { ...chef, fullName: 'Amara Bello', submittedAt: server.now });

    await press(/Amara Bello/);

    await press('Approve');
    await screen.findByText(/the document shows Amara Bello’s right to work/);
  });

  test('hides Approve when the profile changes during the review', async () => {
    const chef = await createPendingChef(server);
    await renderApp({ user: await createRecruiter(server), path: `/staff/verification/${chef.id}` });
    await screen.findByRole('button', { name: 'Approve' });

    await server.saveDocument('chefProfiles', { ...chef, level: 'head' });

    expect(await screen.findByText('This profile has just changed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });
});
