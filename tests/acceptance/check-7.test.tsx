import { screen } from '@testing-library/react-native';

import { createHiredShift } from '../factories/shifts';
import { clockOut, waitForShift } from '../support/shift-steps';
import { press, setUpTestApp } from '../support/test-app';

const { server, renderApp, setTime } = setUpTestApp();

test('check 7: 09:00–17:30 with a 30-minute break at £16 is 8.00 h, £128.00 and £15.45 holiday pay', async () => {
  const { chef, client, shift } = await createHiredShift(server);
  await server.saveDocument('shifts', { ...shift, status: 'clocked_in', clockInAt: shift.startsAt });
  setTime(shift.endsAt);
  await renderApp({ user: chef, path: '/chef/shifts' });
  await clockOut();
  await waitForShift(server, shift, { status: 'clocked_out' });
  await renderApp({ user: client, path: `/client/timesheet/${shift.id}` });

  await press('Approve');

  await waitForShift(server, shift, { status: 'approved', hours: 8, grossPence: 12_800 });
  expect(await screen.findByText('Approved')).toBeOnTheScreen();
  expect(screen.getByText('8.00 h')).toBeOnTheScreen();
  expect(screen.getAllByText('£128.00')).toHaveLength(2);
  expect(screen.getByText('£15.45')).toBeOnTheScreen();
});
