import { screen } from '@testing-library/react-native';

import { buildApplication } from '../../dev/builders/applications';
import { createShiftStartingIn } from '../factories/shifts';
import { waitForShift } from '../support/shift-steps';
import { press, setUpTestApp } from '../support/test-app';

const { server, renderApp } = setUpTestApp();

test('check 6: a clock-in 2 km from the venue is recorded and flagged for the client', async () => {
  const { chef, client, booking, shift } = await createShiftStartingIn(server, 10);
  await server.saveDocument('applications', buildApplication(booking, chef, { status: 'hired' }));
  const { location } = await renderApp({ user: chef, path: '/chef/shifts' });
  location.setResult({
    status: 'found',
    position: { lat: shift.lat + 0.018, lng: shift.lng },
    accuracyM: 10,
  });

  await press('Clock in');

  await waitForShift(server, shift, { status: 'clocked_in', flags: ['outside_geofence'] });
  await renderApp({ user: client, path: `/client/booking/${booking.id}` });
  expect(await screen.findByText('Clocked in about 2 km from the venue')).toBeOnTheScreen();
});
