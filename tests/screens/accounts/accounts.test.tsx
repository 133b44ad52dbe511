import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { EMPTY_CLOCK_QUEUE, getClockQueueKey } from '../../../lib/clock-queue/clock-queue-format';
import { createChef, createClientWithVenue, createRecruiter, createUser } from '../../factories/accounts';
import { press, setUpTestApp, typeText } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();

/** The stand-in table knows this postcode's area only. */
const AREA_POSTCODE = 'IV99 9ZZ';

async function typeVenue(postcode) {
  await typeText('Venue name', 'The Medlar Room');
  await typeText('Street address', '9 Orchard Passage');
  await typeText('Town or area', 'Covent Garden');
  await typeText('Postcode', postcode);
  await screen.findByRole('button', { name: 'Use my position' });
}

describe('client setup', () => {
  async function renderSetup() {
    const user = await createUser(server, { role: 'client', phone: null, hasCompletedSetup: false });
    await renderApp({ user });
    await typeText('Business name', 'Quince Tree Ltd');
    await press('Continue');
    await typeText('Contact name', 'Zofia Brandreth');
    return user;
  }

  test('ends on Bookings with a geocoded venue', async () => {
    await renderSetup();
    await typeText('Phone', '07700 900456');
    await press('Continue');
    await typeText('Billing address', '7 Counting House Yard');
    await typeText('Town or city', 'Manchester');
    await typeText('Billing postcode', 'm11ae');
    await press('Continue');
    await typeVenue('wc2r0ez');
    await press('Continue');

    await press('Finish setup');

    expect(await screen.findByText('No bookings – post your first one')).toBeOnTheScreen();
    expect(await server.listDocuments('venues')).toMatchObject([{ postcode: 'WC2R 0EZ', lat: 51.511 }]);
  });

  test('resumes at the same step, with what was typed, after a restart', async () => {
    const user = await renderSetup();

    await renderApp({ user });

    expect(await screen.findByLabelText('Contact name')).toHaveDisplayValue('Zofia Brandreth');
  });

  test('keeps what was typed when going back a step', async () => {
    await renderSetup();

    await press('Back');

    expect(await screen.findByLabelText('Business name')).toHaveDisplayValue('Quince Tree Ltd');
  });
});

describe('a venue whose postcode is imprecise', () => {
  async function renderNewVenue(configureGateways) {
    const { client } = await createClientWithVenue(server);
    await renderApp({ user: client, path: '/client/venue/new', configureGateways });
    await typeVenue(AREA_POSTCODE);
  }

  test('is not saved until its pin is confirmed', async () => {
    await renderNewVenue();

    await press('Save venue');

    expect(await screen.findByText('Confirm the pin under the postcode first.')).toBeOnTheScreen();
  });

  test('is not pinned at an approximate position', async () => {
    await renderNewVenue((gateways) =>
      gateways.location.setResult({ status: 'found', position: { lat: 57.48, lng: -4.23 }, accuracyM: 3000 }),
    );

    await press('Use my position');

    await screen.findByText(/^That position is too rough/);
    expect(screen.queryByText('Pin set')).not.toBeOnTheScreen();
  });

  test('can be pinned at the device’s position without a map', async () => {
    await renderNewVenue((gateways) => {
      gateways.MapView = null;
      gateways.location.setResult({ status: 'found', position: { lat: 57.48, lng: -4.23 }, accuracyM: 10 });
    });

    await press('Use my position');
    await screen.findByText('Pin set');
    await press('Save venue');

    await screen.findByText('Venue saved');
    expect(await server.listDocuments('venues', { postcode: AREA_POSTCODE })).toMatchObject([
      { lat: 57.48, lng: -4.23 },
    ]);
  });
});

test('removing an edited venue returns to Account without it', async () => {
  const { client } = await createClientWithVenue(server);
  await renderApp({ user: client, path: '/client/account' });
  await press(/^The Copper Larder/);
  await typeText('Venue name', 'Closed');

  await press('Remove venue');
  await press('Remove');

  expect(await screen.findByText('No venues')).toBeOnTheScreen();
});

describe('settings', () => {
  test('turns notifications off', async () => {
    const chef = await createChef(server);
    await renderApp({ user: chef, path: '/settings' });

    await press('Notifications', 'switch');

    await waitFor(async () =>
      expect((await server.getDocument('users', chef.id)).notificationsEnabled).toBe(false),
    );
  });

  test('signing out removes the cache and the push token', async () => {
    const chef = await createChef(server);
    const listLeftovers = async () => [
      ...(await AsyncStorage.getAllKeys()).filter((key) => key === `hotpass.cache.${chef.id}`),
      ...(await server.db.collection(`users/${chef.id}/pushTokens`).get()).docs,
    ];
    await renderApp({ user: chef, path: '/settings' });
    await waitFor(async () => expect(await listLeftovers()).toHaveLength(2));

    await press('Sign out');
    await press('Yes, sign out');

    await screen.findByRole('button', { name: 'Email me a code' });
    await waitFor(async () => expect(await listLeftovers()).toHaveLength(0));
  });

  test('warns before signing out with an unsent clock time', async () => {
    const chef = await createChef(server);
    const event = { id: 'tap', shiftId: 'shift', kind: 'clock_out', occurredAt: server.now, position: null };
    await AsyncStorage.setItem(
      getClockQueueKey(chef.id),
      JSON.stringify({ ...EMPTY_CLOCK_QUEUE, pending: [event] }),
    );
    await renderApp({
      user: chef,
      path: '/settings',
      configureGateways: ({ connectivity }) => connectivity.setOnline(false),
    });

    await press('Sign out');

    expect(await screen.findByText('1 clock time not sent yet')).toBeOnTheScreen();
  });

  test('a deletion request can be sent and withdrawn', async () => {
    await renderApp({ user: await createChef(server), path: '/delete-account' });
    await press('Ask to delete my account');
    await press('Send request');

    await press('Withdraw my request');

    expect(await screen.findByRole('button', { name: 'Ask to delete my account' })).toBeOnTheScreen();
  });
});

describe('team', () => {
  test('lists a recruiter who has just been added', async () => {
    await renderApp({ user: await createRecruiter(server), path: '/staff/team' });

    await press('Add a recruiter');
    await typeText('Work email', 'Noor@Example.com');
    await press('Give staff access');

    expect(await screen.findByRole('button', { name: 'Remove noor@example.com' })).toBeOnTheScreen();
  });

  test('says that an email is already on the team', async () => {
    await renderApp({ user: await createRecruiter(server, { id: 'grace' }), path: '/staff/team' });
    await press('Add a recruiter');
    await typeText('Work email', 'grace@example.com');

    await press('Give staff access');

    expect(await screen.findByText('That email is already on the team')).toBeOnTheScreen();
  });

  test('signs out a recruiter who is removed', async () => {
    await createRecruiter(server);
    await renderApp({ user: await createRecruiter(server, { id: 'grace' }), path: '/staff/team' });

    await press('Remove grace@example.com');
    await press('Remove');

    expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });
});

test('Your data credits the Office for National Statistics', async () => {
  await renderApp({ user: await createRecruiter(server), path: '/your-data' });

  expect(await screen.findByText(/Source: Office for National Statistics/)).toBeOnTheScreen();
});
