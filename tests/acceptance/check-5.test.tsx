import { screen } from '@testing-library/react-native';

import { buildApplication } from '../../dev/builders/applications';
import { createShiftStartingIn, sendClockEvent } from '../factories/shifts';
import { waitForShift } from '../support/shift-steps';
import { press, setUpTestApp } from '../support/test-app';

const { server, renderApp } = setUpTestApp();

test('check 5: a chef at the venue clocks in 20 minutes early, and the client sees it live', async () => {
  const { chef, client, booking, shift } = await createShiftStartingIn(server, 20);
  await server.saveDocument('applications', buildApplication(booking, chef, { status: 'hired' }));
  await renderApp({ user: chef, path: '/chef/shifts' });

  await press('Clock in');

  await waitForShift(server, shift, { status: 'clocked_in', flags: [] });
  const clockedShift = await server.getDocument('shifts', shift.id);

  // One app renders at a time, so the chef's result is rewound and delivered again while the client watches.
  await server.saveDocument('shifts', shift);
  await renderApp({ user: client, path: `/client/booking/${booking.id}` });
  await screen.findByText(/^Next shift:/);
  await sendClockEvent(server, shift, 'clock_in', new Date(clockedShift.clockInAt).toISOString());
  expect(await screen.findByText(/^Clocked in \d\d:\d\d, on site$/)).toBeOnTheScreen();
});
