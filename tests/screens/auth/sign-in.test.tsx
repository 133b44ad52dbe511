import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { beforeAuthStateChanged } from 'firebase/auth';
import { Linking } from 'react-native';

import { createChef, createClientWithVenue, createUser } from '../../factories/accounts';
import { createBooking } from '../../factories/bookings';
import { press, setOnline, setUpTestApp, typeText } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();

/** Returns the emailed code. */
async function requestCode(email) {
  await typeText('Email', email);
  await press('Email me a code');
  await screen.findByText('Enter your code');
  const [mail] = await server.listDocuments('devMail');
  return mail.subject.slice(0, 6);
}

/** The next request whose URL contains `urlPart` reaches the server, but the app gets a network error. */
function dropNextResponse(urlPart) {
  const sendRequest = globalThis.fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    if (!String(url).includes(urlPart)) return sendRequest(url, options);
    fetchSpy.mockRestore();
    await sendRequest(url, options);
    throw new TypeError('Network request failed');
  });
}

test('a returning client reaches Bookings even after choosing chef', async () => {
  const { client } = await createClientWithVenue(server);
  await renderApp();

  await typeText('Six-digit code', await requestCode(` ${client.id.toUpperCase()}@Example.com `));

  await waitFor(() => expect(screen).toHavePathname('/client/bookings'));
});

test('a wrong code shows an inline error', async () => {
  await renderApp();
  const code = await requestCode('sam@example.com');

  await typeText('Six-digit code', code === '000000' ? '000001' : '000000');

  expect(await screen.findByText('That code isn’t right. Check the email and try again.')).toBeOnTheScreen();
});

test('a retry signs in when the first response was lost', async () => {
  await renderApp();
  const code = await requestCode('sam@example.com');
  dropNextResponse('verifyCode');
  await typeText('Six-digit code', code);

  await press('Try again');

  await waitFor(() => expect(screen).toHavePathname('/setup/chef'));
});

test('a retry signs in when the code was accepted and Firebase’s sign-in failed', async () => {
  const { auth } = await renderApp();
  const code = await requestCode('sam@example.com');
  const unsubscribe = beforeAuthStateChanged(auth, () => {
    unsubscribe();
    throw new Error('The first sign-in fails');
  });
  await typeText('Six-digit code', code);

  await press('Try again');

  await waitFor(() => expect(screen).toHavePathname('/setup/chef'));
});

test('leaving setup removes the unfinished account and returns to Welcome', async () => {
  await renderApp({ user: await createUser(server, { phone: null, hasCompletedSetup: false }) });
  await press('Back');

  await press('Remove and sign out');

  await screen.findByText('Get started');
  await waitFor(async () => expect((await server.auth.listUsers()).users).toEqual([]));
});

test('sign-in is disabled offline and says why', async () => {
  const gateways = await renderApp();

  await setOnline(gateways, false);

  expect(screen.getByRole('button', { name: "Can't sign in offline" })).toBeDisabled();
});

test('a signed-out link to a chef screen leads to Welcome', async () => {
  await renderApp({ path: '/chef/jobs' });

  await waitFor(() => expect(screen).toHavePathname('/welcome'));
});

test('a chef’s link to a staff screen leads to Jobs', async () => {
  await renderApp({ user: await createChef(server), path: '/staff/verify' });

  await waitFor(() => expect(screen).toHavePathname('/chef/jobs'));
});

test('an offline restart shows the stored list, marked offline', async () => {
  const chef = await createChef(server);
  const booking = await createBooking(server, (await createClientWithVenue(server)).venue);
  await renderApp({ user: chef });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`hotpass.cache.${chef.id}`)).toContain(booking.duties),
  );

  await renderApp({ user: chef, configureGateways: ({ connectivity }) => connectivity.setOnline(false) });

  expect(await screen.findByText('The Copper Larder')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline\./)).toBeOnTheScreen();
});

test('says why the session ended when the account is removed', async () => {
  const chef = await createChef(server);
  await renderApp({ user: chef });

  await server.db.doc(`users/${chef.id}`).delete();

  expect(await screen.findByText('This account has been closed.')).toBeOnTheScreen();
});

test.each([
  ['Terms of use', 'https://hotpass.example/terms'],
  ['Privacy policy', 'https://hotpass.example/privacy'],
])('the link "%s" on Welcome opens %s', async (label, url) => {
  await renderApp();

  await press(label, 'link');

  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});
