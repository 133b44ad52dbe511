import { screen, waitFor } from '@testing-library/react-native';

import { buildApplication } from '../../dev/builders/applications';
import { createShiftStartingIn } from '../factories/shifts';
import { press, setUpTestApp } from '../support/test-app';

const { server, renderApp } = setUpTestApp();

/** Delays each request to `callableName`, as a slow network does. Returns an array of functions that deliver them. */
function delayRequests(callableName) {
  const nodeFetch = globalThis.fetch;
  const deliveries = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    if (String(url).endsWith(`/${callableName}`)) await new Promise((resolve) => deliveries.push(resolve));
    return nodeFetch(url, options);
  });
  return deliveries;
}

test('check 5: a chef at the venue clocks in 20 minutes early, and the client sees it live', async () => {
  const { chef, client, booking, shift } = await createShiftStartingIn(server, 20);
  await server.saveDocument('applications', buildApplication(booking, chef, { status: 'hired' }));
  // One app renders at a time, so the chef's request is in flight until the client's screen is open.
  const deliveries = delayRequests('recordClockEvent');
  await renderApp({ user: chef, path: '/chef/shifts' });
  await press('Clock in');
  await waitFor(() => expect(deliveries).toHaveLength(1));
  await renderApp({ user: client, path: `/client/booking/${booking.id}` });
  await screen.findByText(/^Next shift:/);

  deliveries[0]();

  expect(await screen.findByText(/^Clocked in 08:0\d, on site$/)).toBeOnTheScreen();
  expect(await server.getDocument('shifts', shift.id)).toMatchObject({ status: 'clocked_in', flags: [] });
  expect(await server.listDocuments('clockEvents')).toHaveLength(1);
});
