import AsyncStorage from '@react-native-async-storage/async-storage';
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

const { server, renderApp } = setUpTestApp({ hasTriggers: true });

function waitForProfile(chef, expectedFields) {
  return waitFor(async () =>
    expect(await server.getDocument('chefProfiles', chef.id)).toMatchObject(expectedFields),
  );
}

describe('setup', () => {
  let user;

  beforeEach(async () => {
    user = await createUser(server, { phone: null, hasCompletedSetup: false });
    await renderApp({ user });
  });

  async function completeStepsBeforePhoto() {
    await completeDetailsStep();
    await completeExperienceStep();
    await completePreferencesStep();
    await screen.findByText('Your right to work');
  }

  async function readStoredText() {
    return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  }

  test('keeps the typed values when going back a step', async () => {
    await completeDetailsStep();
    await screen.findByText('Your cooking');

    await press('Back');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Sam Rivera');
  });

  test('refuses an unknown postcode on its own step', async () => {
    await completeDetailsStep();
    await completeExperienceStep();

    await completePreferencesStep('ZZ9 9ZZ');

    expect(
      await screen.findByText('We couldn’t find that postcode. Check it and try again.'),
    ).toBeOnTheScreen();
  });

  test('completes with the earlier answers and the pending photo after Android closes the app', async () => {
    await completeStepsBeforePhoto();

    await renderApp({ user, configureGateways: ({ photos }) => (photos.pendingResult = photos.result) });
    await screen.findByLabelText('Right to work, new photo');
    await press('Continue');
    await completeBankStep();

    await waitForProfile(user, { fullName: 'Sam Rivera', level: 'sous', postcode: 'E8 3PH' });
  });

  test('stores neither the photo nor the bank details on the phone', async () => {
    await completeStepsBeforePhoto();
    await completeRightToWorkStep();

    await typeText('Account number', '87654321');

    expect(await readStoredText()).not.toMatch(/87654321|jpegBase64/);
  });

  test('removes the stored answers with the unfinished account', async () => {
    await typeText('Full name', 'Sam Rivera');
    await waitFor(async () => expect(await readStoredText()).toContain('Sam Rivera'));
    await press('Back');

    await press('Remove and sign out');

    await waitFor(async () => expect(await readStoredText()).not.toContain('Sam Rivera'));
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

test('tells a client that a chef’s account has been deleted', async () => {
  await renderApp({ user: await createClient(server), path: '/client/chef/deleted' });

  expect(await screen.findByText('This account has been deleted')).toBeOnTheScreen();
});

describe('verification', () => {
  test('asks what happens to a rejected chef’s shifts', async () => {
    const startsAt = Date.parse('2027-01-12T09:00Z');
    const interval = { bookingId: 'booking', date: '2027-01-12', startsAt, endsAt: startsAt + 1 };
    const chef = await createPendingChef(server, { heldIntervals: { shift: interval } });
    await renderApp({ user: await createRecruiter(server), path: `/staff/verification/${chef.id}` });
    await press('Reject');
    await typeText('Reason', 'Your visa has expired.');

    await press('Reject chef');

    expect(await screen.findByText('Choose what happens to their shifts.')).toBeOnTheScreen();
  });

  test('is told that the reminder of an expiry within 28 days is sent today', async () => {
    const chef = await createPendingChef(server);
    await renderApp({ user: await createRecruiter(server), path: `/staff/verification/${chef.id}` });
    await press('Approve');

    await press('It has an expiry date', 'switch');

    expect(screen.getByText('That’s soon, so we remind you and the chef today.')).toBeOnTheScreen();
  });

  test('approves a chef with an expiry date', async () => {
    const chef = await createPendingChef(server);
    await renderApp({ user: await createRecruiter(server), path: `/staff/verification/${chef.id}` });
    await press('Approve');
    await press('It has an expiry date', 'switch');

    await press('Approve chef');

    await waitForProfile(chef, { verification: 'verified', rightToWorkExpiresOn: '2027-01-12' });
  });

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
    expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
  });
});
