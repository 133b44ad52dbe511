import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DAY_MS } from '../../../domain/core/durations';
import { buildNotification } from '../../../functions/src/notifications/add-notification';
import { createChef } from '../../factories/accounts';
import { press, setOnline, setUpTestApp } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();

function createNotification(user, overrides = {}) {
  const content = { id: 'hire', userId: user.id, type: 'hire', title: 'You’re hired', body: 'Marlowe House' };
  const notification = buildNotification(
    { ...content, payload: { screen: 'shifts' }, subjectUserId: null },
    server.now,
  );
  return server.saveDocument('notifications', { ...notification, ...overrides });
}

test('groups notifications by day', async () => {
  const chef = await createChef(server);
  await createNotification(chef, { id: 'first', createdAt: server.now - DAY_MS });
  await createNotification(chef, { id: 'second' });

  await renderApp({ user: chef, path: '/notifications' });

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('marks every notification as read', async () => {
  const chef = await createChef(server);
  await createNotification(chef, { id: 'first' });
  await createNotification(chef, { id: 'second' });
  await renderApp({ user: chef, path: '/notifications' });

  await press('Mark all read');

  await waitFor(async () =>
    expect(await server.listDocuments('notifications', { readAt: null })).toEqual([]),
  );
});

test('keeps the list and marks it offline when the connection drops', async () => {
  const chef = await createChef(server);
  await createNotification(chef);
  const gateways = await renderApp({ user: chef, path: '/notifications' });
  await screen.findByText('You’re hired');

  await setOnline(gateways, false);

  expect(screen.getByText(/^Offline\./)).toBeOnTheScreen();
  expect(screen.getByText('You’re hired')).toBeOnTheScreen();
});

test('points to the phone settings when permission is denied', async () => {
  const chef = await createChef(server);

  await renderApp({
    user: chef,
    path: '/notifications',
    configureGateways: ({ push }) => (push.permission = 'denied'),
  });

  expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
});

test('the bell shows the unread count', async () => {
  const chef = await createChef(server);
  await createNotification(chef, { id: 'unread' });
  await createNotification(chef, { id: 'read', readAt: server.now });

  await renderApp({ user: chef });

  // Jobs replaces its header when the profile loads, so the bell is found and checked in one step.
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen(),
  );
});

test('a notification that arrives while the app is open shows a banner that opens its screen', async () => {
  const chef = await createChef(server);
  await createNotification(chef, { id: 'earlier', title: 'Earlier', createdAt: server.now - DAY_MS });
  await renderApp({ user: chef });
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });

  await createNotification(chef);
  await press(/You’re hired/);

  await waitFor(() => expect(screen).toHavePathname('/chef/shifts'));
});

test('a tapped push opens its screen', async () => {
  const { push } = await renderApp({ user: await createChef(server) });

  await act(async () => push.openPush({ screen: 'applications' }));

  await waitFor(() => expect(screen).toHavePathname('/chef/applications'));
});

test.each([
  [['/chef/applications']],
  [['/chef/applications', '/notifications']],
  [['/chef/applications', '/settings', '/your-data']],
  [['/notifications', '/chef/applications']],
])('a push for a tab leaves no screen to go back to after opening %j', async (paths) => {
  const { push } = await renderApp({ user: await createChef(server), path: '/chef/jobs' });
  for (const path of paths) await act(async () => router.navigate(path));

  await act(async () => push.openPush({ screen: 'shifts' }));

  await waitFor(() => expect(screen).toHavePathname('/chef/shifts'));
  expect(router.canDismiss()).toBe(false);
});

test('a tapped push marks only the notifications for its screen as read', async () => {
  const chef = await createChef(server);
  await createNotification(chef, { id: 'tapped', payload: { screen: 'shift', shiftId: 'first' } });
  await createNotification(chef, { id: 'other', payload: { screen: 'shift', shiftId: 'second' } });
  const { push } = await renderApp({ user: chef });

  await act(async () => push.openPush({ shiftId: 'first', screen: 'shift' }));

  await waitFor(async () =>
    expect(await server.listDocuments('notifications', { readAt: null })).toMatchObject([{ id: 'other' }]),
  );
});

test('granting permission stores the device’s push token', async () => {
  const chef = await createChef(server);
  await renderApp({
    user: chef,
    path: '/notifications',
    configureGateways: ({ push }) => (push.permission = 'undetermined'),
  });

  await press('Turn on alerts');

  await waitFor(async () =>
    expect(await server.listDocuments(`users/${chef.id}/pushTokens`)).toMatchObject([
      { token: 'stand-in-push-token' },
    ]),
  );
});
