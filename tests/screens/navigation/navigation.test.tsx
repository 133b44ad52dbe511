import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createChef } from '../../factories/accounts';
import { press, setUpTestApp } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();

test('a push for a tab closes the open screen instead of stacking the tabs again', async () => {
  const { push } = await renderApp({ user: await createChef(server) });
  await waitFor(() => expect(screen).toHavePathname('/chef/jobs'));
  await act(async () => router.push('/notifications'));

  await act(async () => push.openPush({ screen: 'shifts' }));

  await waitFor(() => expect(screen).toHavePathname('/chef/shifts'));
  expect(router.canDismiss()).toBe(false);
});

test('Back leads home from the screen of a push that started the app', async () => {
  await renderApp({
    user: await createChef(server),
    configureGateways: ({ push }) => (push.launchPayload = { screen: 'applications' }),
  });
  await waitFor(() => expect(screen).toHavePathname('/chef/applications'));

  await act(async () => router.back());

  await waitFor(() => expect(screen).toHavePathname('/chef/jobs'));
});

test('an unknown link offers the way home', async () => {
  await renderApp({ user: await createChef(server), path: '/unknown' });

  await press('Go to home');

  await waitFor(() => expect(screen).toHavePathname('/chef/jobs'));
  expect(router.canDismiss()).toBe(false);
});

test('a double tap opens a screen once', async () => {
  await renderApp({ user: await createChef(server) });
  await screen.findByRole('button', { name: 'Notifications' });
  const bell = screen.getByRole('button', { name: 'Notifications' });
  fireEvent.press(bell);
  fireEvent.press(bell);

  await press('Back');

  await waitFor(() => expect(screen).toHavePathname('/chef/jobs'));
});
