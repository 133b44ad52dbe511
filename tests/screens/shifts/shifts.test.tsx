import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { FirebaseError } from 'firebase/app';

import { buildApplication } from '../../../dev/builders/applications';
import { HOUR_MS, MINUTE_MS } from '../../../domain/core/durations';
import { createRecruiter } from '../../factories/accounts';
import { createHiredShift, createShiftStartingIn, createTimesheet } from '../../factories/shifts';
import { clockOut, waitForShift } from '../../support/shift-steps';
import { pickTime, press, setOnline, setUpTestApp, typeText } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();

/** Makes the ID token behave as an expired one does without a connection. */
function failTokenRefresh({ auth }) {
  const error = new FirebaseError('auth/network-request-failed', 'The token cannot be refreshed');
  return jest.spyOn(auth.currentUser, 'getIdToken').mockRejectedValue(error);
}

function setDeviceTime(getCurrentTime) {
  return (gateways) => (gateways.getCurrentTime = getCurrentTime);
}

describe('a chef', () => {
  test('clocks in and out after an offline cold start days later with an expired token', async () => {
    const { chef, shift } = await createShiftStartingIn(server, 3 * 24 * 60);
    await renderApp({ user: chef, path: '/chef/profile' });
    await waitFor(async () =>
      expect(await AsyncStorage.getItem(`hotpass.cache.${chef.id}`)).toContain(shift.id),
    );
    let deviceTime = shift.startsAt;
    let tokenSpy;
    const gateways = await renderApp({
      user: chef,
      path: '/chef/shifts',
      async configureGateways(standIns) {
        standIns.getCurrentTime = () => deviceTime;
        tokenSpy = failTokenRefresh(standIns);
        await standIns.connectivity.setOnline(false);
      },
    });

    await press('Clock in');
    deviceTime = shift.endsAt;
    await clockOut();
    await screen.findByText('Clocked out');
    tokenSpy.mockRestore();
    await setOnline(gateways, true);

    await waitForShift(server, shift, { clockInAt: shift.startsAt, clockOutAt: shift.endsAt, hours: 7.5 });
  });

  test('keeps a tap that was sent without a token, and sends it again', async () => {
    const { chef, shift } = await createShiftStartingIn(server, 0);
    const gateways = await renderApp({ user: chef, path: '/chef/shifts' });
    await screen.findByRole('button', { name: 'Clock in' });
    const tokenSpy = failTokenRefresh(gateways);

    await press('Clock in');
    await waitFor(() => expect(tokenSpy).toHaveBeenCalled());
    tokenSpy.mockRestore();

    await waitForShift(server, shift, { status: 'clocked_in' });
  });

  test('sees a failed storage write, and retries it with the original time', async () => {
    const { chef, shift } = await createHiredShift(server);
    let deviceTime = shift.startsAt;
    await renderApp({ user: chef, path: '/chef/shifts', configureGateways: setDeviceTime(() => deviceTime) });
    const writeItem = AsyncStorage.setItem.getMockImplementation();
    AsyncStorage.setItem.mockImplementation((key, value) =>
      key.includes('clockQueue') ? Promise.reject(new Error('The storage is full')) : writeItem(key, value),
    );

    await press('Clock in');
    await screen.findByText('Clock-in at 09:00 isn’t saved');
    AsyncStorage.setItem.mockImplementation(writeItem);
    deviceTime += 5 * MINUTE_MS;
    await press('Try again');

    await waitForShift(server, shift, { clockInAt: shift.startsAt });
  });

  test('is told when clock-in opens', async () => {
    const { chef, shift } = await createHiredShift(server);

    await renderApp({
      user: chef,
      path: '/chef/shifts',
      configureGateways: setDeviceTime(() => shift.startsAt - HOUR_MS),
    });

    expect(await screen.findByText('Clock-in opens at 08:30')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Clock in' })).toBeNull();
  });

  test('returns to the running shift from another tab', async () => {
    const { chef } = await createShiftStartingIn(server, -60, {
      status: 'clocked_in',
      clockInAt: server.now - HOUR_MS,
    });
    await renderApp({ user: chef, path: '/chef/profile' });

    await press(/On shift/);

    expect(await screen.findByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
  });
});

describe('a client', () => {
  test('sees that a chef has not clocked in after the start', async () => {
    const { client, chef, booking } = await createShiftStartingIn(server, -10);
    await server.saveDocument('applications', buildApplication(booking, chef, { status: 'hired' }));

    await renderApp({ user: client, path: `/client/booking/${booking.id}` });

    expect(await screen.findByText('Not clocked in yet')).toBeOnTheScreen();
  });

  test('is asked for a rating after approving from the list', async () => {
    const { client } = await createTimesheet(server);
    await renderApp({ user: client, path: '/client/timesheets' });

    await press('Approve Amara O., Mon 4 Jan');

    expect(await screen.findByRole('heading', { name: 'Rate Amara O.' })).toBeOnTheScreen();
  });

  test('cannot approve the next timesheet while an approval is pending', async () => {
    const { client, shift } = await createTimesheet(server);
    await server.saveDocument('shifts', { ...shift, id: 'next', date: '2027-01-05' });
    const { auth } = await renderApp({ user: client, path: '/client/timesheets' });
    const nextButton = { name: 'Approve Amara O., Tue 5 Jan' };
    await screen.findByRole('button', nextButton);
    // The request waits for its ID token, so it stays pending.
    jest.spyOn(auth.currentUser, 'getIdToken').mockReturnValue(new Promise(() => {}));

    await press('Approve Amara O., Mon 4 Jan');

    await waitFor(() => expect(screen.getByRole('button', nextButton)).toBeDisabled());
  });

  test('disputes a timesheet with a reason', async () => {
    const { client, shift } = await createTimesheet(server);
    await renderApp({ user: client, path: '/client/timesheets' });

    await press('Dispute Amara O., Mon 4 Jan');
    await typeText('Reason', 'Left at 15:00');
    await press('Send dispute');

    await waitForShift(server, shift, { status: 'disputed', disputeNote: 'Left at 15:00' });
  });
});

describe('staff', () => {
  test('resolve a dispute with corrected times', async () => {
    const { shift } = await createTimesheet(server, {
      status: 'disputed',
      disputeSource: 'client',
      disputeNote: 'Left at 15:00',
    });
    await renderApp({ user: await createRecruiter(server), path: '/staff/disputes' });

    await press(/Left at 15:00/);
    await pickTime('Finish time', '15:00');
    await typeText('Note', 'Both agree');
    await press('Approve these times');

    await waitForShift(server, shift, { status: 'approved', hours: 5.5, resolutionNote: 'Both agree' });
  });

  test('find a cancelled no-show and return it to disputed', async () => {
    const { shift } = await createHiredShift(server, {
      booking: { startDate: '2025-01-06', status: 'completed' },
      shift: { status: 'cancelled', resolutionNote: 'No-show' },
    });
    await renderApp({ user: await createRecruiter(server), path: '/staff/disputes' });

    await press('Closed', 'tab');
    await press('Cancelled', 'radio');
    await press(/No-show/);
    await press('Reopen this shift');
    await typeText('Reason', 'The chef did work');
    await press('Open dispute');

    await waitForShift(server, shift, { status: 'disputed', disputeNote: 'The chef did work' });
  });

  test('see a timesheet as overdue only after 48 hours', async () => {
    await createTimesheet(server, { chefName: 'Recent R.', clockOutAt: server.now - 47 * HOUR_MS });
    await createTimesheet(server, { chefName: 'Overdue O.', clockOutAt: server.now - 49 * HOUR_MS });
    await renderApp({ user: await createRecruiter(server), path: '/staff/disputes' });

    await press(/^Overdue/, 'tab');

    expect(await screen.findByText('Overdue O.')).toBeOnTheScreen();
    expect(screen.queryByText('Recent R.')).toBeNull();
  });
});
