import { screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '../../domain/core/durations';
import { createShiftStartingIn } from '../factories/shifts';
import { clockOut, waitForShift } from '../support/shift-steps';
import { setOnline, setUpTestApp } from '../support/test-app';

const { server, renderApp } = setUpTestApp();

test('check 8: a clock-out in airplane mode is queued, and syncs with its original time', async () => {
  const tappedAt = server.now - HOUR_MS;
  const { chef, shift } = await createShiftStartingIn(server, -360, {
    status: 'clocked_in',
    clockInAt: server.now - 6 * HOUR_MS,
  });
  let deviceTime = tappedAt;
  const gateways = await renderApp({
    user: chef,
    path: '/chef/shifts',
    configureGateways: (standIns) => (standIns.getCurrentTime = () => deviceTime),
  });
  await screen.findByRole('button', { name: 'Clock out' });
  await setOnline(gateways, false);

  await clockOut();

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('Clocked out')).toBeOnTheScreen();
  expect(await server.listDocuments('clockEvents')).toEqual([]);

  deviceTime = server.now;
  await setOnline(gateways, true);

  await waitForShift(server, shift, { status: 'clocked_out', clockOutAt: tappedAt, flags: ['late_sync'] });
  await waitFor(() => expect(screen.queryByText('Waiting to sync')).not.toBeOnTheScreen());
});
