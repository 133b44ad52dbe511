import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { signOut } from 'firebase/auth';
import { disableNetwork, enableNetwork, waitForPendingWrites } from 'firebase/firestore';

import { signInAsUser } from '../../../dev/emulator-connection';
import { createChef } from '../../factories/accounts';
import { createBookingThread, createModule, listMessages } from '../../factories/messages';
import { flushListenerChanges } from '../../support/listener-changes';
import { press, setOnline, setUpTestApp, typeText } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();

describe('a list that gets no response', () => {
  async function openListWithoutResponse() {
    const gateways = await renderApp({
      user: await createChef(server),
      path: '/chef/messages',
      configureGateways: ({ connectivity }) => (connectivity.responseTimeoutMs = 100),
    });
    await screen.findByText('No messages');
    // A late response to an earlier connectivity probe would count as the list's.
    await flushListenerChanges(gateways.db);
    await disableNetwork(gateways.db);
    await press(/^Notifications/);
    await screen.findByText('You’re offline');
    return gateways;
  }

  test('is marked as offline', async () => {
    await openListWithoutResponse();

    expect(screen.getByText(/^Offline\./)).toBeOnTheScreen();
  });

  test('recovers when the server responds', async () => {
    const { db } = await openListWithoutResponse();

    await enableNetwork(db);

    await screen.findByText('No notifications yet');
    await waitFor(() => expect(screen.queryByText(/^Offline\./)).not.toBeOnTheScreen());
  });
});

describe('a write that gets no response', () => {
  let sendSpy;

  /** Holds every Firestore request, while the connectivity gateway still reports a network. */
  async function stallFirestore({ db }) {
    await disableNetwork(db);
    sendSpy = jest.spyOn(XMLHttpRequest.prototype, 'send').mockImplementation(() => undefined);
  }

  // Firestore cannot terminate during a commit, so the held requests are sent.
  afterEach(() => {
    const { contexts: requests, calls } = sendSpy.mock;
    sendSpy.mockRestore();
    for (const [index, request] of requests.entries()) {
      if (request.readyState === XMLHttpRequest.OPENED) request.send(...calls[index]);
    }
  });

  test('the notifications switch keeps its value until the server has the change', async () => {
    const gateways = await renderApp({ user: await createChef(server), path: '/settings' });
    await stallFirestore(gateways);

    await press('Notifications', 'switch');

    await waitFor(() => expect(sendSpy).toHaveBeenCalled());
    expect(screen.getByRole('switch', { name: 'Notifications' })).toBeChecked();
  });

  test('a module is not shown as complete until the server has it', async () => {
    const { id } = await createModule(server);
    const gateways = await renderApp({ user: await createChef(server), path: `/chef/module/${id}` });
    await screen.findByRole('button', { name: 'Mark as complete' });
    await stallFirestore(gateways);

    await press('Mark as complete');

    await waitFor(() => expect(sendSpy).toHaveBeenCalled());
    expect(screen.getByRole('button', { name: 'Mark as complete' })).toBeBusy();
  });
});

describe('a message that is still sending', () => {
  let chef, thread, gateways;
  beforeEach(async () => {
    ({ chef, thread } = await createBookingThread(server));
    gateways = await renderApp({ user: chef, path: `/thread/${thread.id}` });
    await screen.findByText('No messages');
    await disableNetwork(gateways.db);
    await typeText('Message', 'On my way');
    await press('Send');
    await screen.findByText('Sending…');
  });

  test('is sent when the signal returns', async () => {
    await enableNetwork(gateways.db);

    await waitFor(async () =>
      expect(await listMessages(server, thread.id)).toMatchObject([{ text: 'On my way' }]),
    );
  });

  test('makes sign-out warn', async () => {
    await act(async () => router.navigate('/settings'));

    await press('Sign out');

    expect(screen.getByText('1 message not sent yet')).toBeOnTheScreen();
  });

  test('is not sent after signing out and in again', async () => {
    const { auth, db } = gateways;
    const { authTime } = await auth.currentUser.getIdTokenResult();
    await act(() => signOut(auth));
    // `auth_time` is in whole seconds.
    await waitFor(() => expect(Date.now() - Date.parse(authTime)).toBeGreaterThan(1000));

    await act(() => signInAsUser(auth, chef.id));
    await enableNetwork(db);

    await waitForPendingWrites(db);
    expect(await listMessages(server, thread.id)).toEqual([]);
  });
});

test('a push token is removed on reconnecting after an offline sign-out', async () => {
  const chef = await createChef(server);
  const listTokens = () => server.listDocuments(`users/${chef.id}/pushTokens`);
  const gateways = await renderApp({ user: chef, path: '/settings' });
  await waitFor(async () => expect(await listTokens()).toHaveLength(1));
  await setOnline(gateways, false);
  await press('Sign out');
  await press('Yes, sign out');
  await waitFor(() => expect(screen).toHavePathname('/welcome'));

  await setOnline(gateways, true);

  await waitFor(async () => expect(await listTokens()).toEqual([]));
});

test('the next user of a phone is the only one with its push token', async () => {
  const [firstChef, nextChef] = await Promise.all([createChef(server), createChef(server)]);
  const listTokenOwnerIds = async () =>
    (await server.db.collectionGroup('pushTokens').get()).docs.map(({ ref }) => ref.parent.parent.id);
  await renderApp({ user: firstChef });
  await waitFor(async () => expect(await listTokenOwnerIds()).toEqual([firstChef.id]));

  await renderApp({ user: nextChef });

  await waitFor(async () => expect(await listTokenOwnerIds()).toEqual([nextChef.id]));
});
