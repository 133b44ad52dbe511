import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { FirebaseError } from 'firebase/app';

import { buildApplication } from '../../../dev/builders/applications';
import { HOUR_MS, MINUTE_MS } from '../../../domain/core/durations';
import { getLondonDate } from '../../../domain/core/london-time';
import { getCurrentShiftsEnd, getCurrentShiftsStart } from '../../../domain/shifts/shift-periods';
import { buildCurrentShiftsQuery } from '../../../lib/queries/shifts';
import { createRecruiter } from '../../factories/accounts';
import { createHiredShift, createShiftStartingIn, createTimesheet } from '../../factories/shifts';
import { clockOut, waitForShift } from '../../support/shift-steps';
import { pickTime, press, setOnline, setUpTestApp, typeText } from '../../support/test-app';
import { tapElement } from '../../support/touches';

// A copy of the real exports, which are getters that `jest.spyOn` cannot replace.
jest.mock('firebase/firestore', () => ({ ...jest.requireActual('firebase/firestore') }));

const { server, renderApp, setTime } = setUpTestApp();

afterEach(() => jest.restoreAllMocks());

/** Makes the ID token behave as an expired one does without a connection. */
function failTokenRefresh({ auth }) {
  const error = new FirebaseError('auth/network-request-failed', 'The token cannot be refreshed');
  return jest.spyOn(auth.currentUser, 'getIdToken').mockRejectedValue(error);
}

/** Passes each observer of the chef's current shifts to `onSubscribe` instead of Firestore. */
function interceptCurrentShifts(chef, onSubscribe) {
  const firestore = jest.requireMock('firebase/firestore');
  const { onSnapshot, queryEqual } = firestore;
  const today = getLondonDate(server.now);
  const period = [getCurrentShiftsStart(today), getCurrentShiftsEnd(today)];
  jest.spyOn(firestore, 'onSnapshot').mockImplementation((source, options, observer) => {
    if (!queryEqual(source, buildCurrentShiftsQuery(source.firestore, chef.id, ...period))) {
      return onSnapshot(source, options, observer);
    }
    onSubscribe(observer);
    return () => {};
  });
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
    setTime(shift.endsAt);
    await setOnline(gateways, true);

    await waitForShift(server, shift, { clockInAt: shift.startsAt, clockOutAt: shift.endsAt, hours: 7.5 });
  });

  test('keeps an event that was sent without a token, and sends it again', async () => {
    const { chef, shift } = await createShiftStartingIn(server, 0);
    const gateways = await renderApp({ user: chef, path: '/chef/shifts' });
    await screen.findByRole('button', { name: 'Clock in', disabled: false });
    const tokenSpy = failTokenRefresh(gateways);

    await press('Clock in');
    await waitFor(() => expect(tokenSpy).toHaveBeenCalled());
    tokenSpy.mockRestore();

    await waitForShift(server, shift, { status: 'clocked_in' });
  });

  test('sees a failed storage write, and retries it with the original time', async () => {
    const { chef, shift } = await createHiredShift(server);
    setTime(shift.startsAt);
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

  test('is asked to clock out of one shift before the next', async () => {
    const { chef, shift } = await createShiftStartingIn(server, 0);
    await server.saveDocument('shifts', {
      ...shift,
      id: 'earlier',
      status: 'clocked_in',
      startsAt: shift.startsAt - 6 * HOUR_MS,
      endsAt: shift.startsAt,
      clockInAt: shift.startsAt - 6 * HOUR_MS,
    });
    await renderApp({ user: chef, path: '/chef/shifts' });

    await press('Clock in');
    await press('Clock out, then in');

    await waitForShift(server, shift, { status: 'clocked_in' });
    await waitForShift(server, { id: 'earlier' }, { status: 'clocked_out', hours: 5.5 });
  });

  test('cannot clock in while it is unknown whether another shift is open', async () => {
    const { chef } = await createShiftStartingIn(server, 0);
    interceptCurrentShifts(chef, () => {});

    await renderApp({ user: chef, path: '/chef/shifts' });

    expect(await screen.findByRole('button', { name: 'Clock in' })).toBeDisabled();
  });

  test('can clock in when the current shifts fail to load', async () => {
    const { chef, shift } = await createShiftStartingIn(server, 0);
    interceptCurrentShifts(chef, (observer) => observer.error(new FirebaseError('internal', 'Query failed')));
    await renderApp({ user: chef, path: '/chef/shifts' });

    await press('Clock in');

    await waitForShift(server, shift, { status: 'clocked_in' });
  });

  test('does not open the clock-out question with a double tap on Clock in', async () => {
    const { chef } = await createShiftStartingIn(server, 0);
    await renderApp({ user: chef, path: '/chef/shifts' });

    tapElement(await screen.findByRole('button', { name: 'Clock in', disabled: false }));
    tapElement(await screen.findByRole('button', { name: 'Clock out' }), { delayMs: 200 });

    expect(screen.queryByText('Clock out now?')).not.toBeOnTheScreen();
  });

  test('is told to correct the phone’s clock when an event is refused', async () => {
    const { chef, shift } = await createHiredShift(server);
    await renderApp({
      user: chef,
      path: '/chef/shifts',
      configureGateways: setDeviceTime(() => shift.startsAt),
    });

    await press('Clock in');

    expect(await screen.findByText('Clock-in at 09:00 wasn’t accepted')).toBeOnTheScreen();
    expect(screen.getByText(/Your phone’s date or time is ahead/)).toBeOnTheScreen();
  });

  test('is told about a truncated clock queue', async () => {
    const { chef } = await createShiftStartingIn(server, 0);
    await AsyncStorage.setItem(`hotpass.clockQueue.${chef.id}`, '{"version":1,"pend');

    await renderApp({ user: chef, path: '/chef/shifts' });

    expect(await screen.findByText('Some saved clock times couldn’t be read')).toBeOnTheScreen();
  });

  test('is told when clock-in opens', async () => {
    const { chef, shift } = await createHiredShift(server);

    await renderApp({
      user: chef,
      path: '/chef/shifts',
      configureGateways: setDeviceTime(() => shift.startsAt - HOUR_MS),
    });

    expect(await screen.findByText('Clock-in opens at 08:30')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Clock in' })).not.toBeOnTheScreen();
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

  test('are told when a correction reaches the 16-hour limit', async () => {
    const { shift } = await createTimesheet(server, { status: 'disputed', disputeSource: 'client' });
    await renderApp({ user: await createRecruiter(server), path: `/staff/dispute/${shift.id}` });

    await pickTime('Start time', '00:30');

    expect(await screen.findByText('Pay stops at 16 hours a shift')).toBeOnTheScreen();
  });

  test('find a paid shift that awaits an adjustment under Open', async () => {
    await createTimesheet(server, { status: 'paid', payRunId: 'run', isAwaitingAdjustment: true });

    await renderApp({ user: await createRecruiter(server), path: '/staff/disputes' });

    expect(
      await screen.findByText('Clocked times arrived after other times were approved'),
    ).toBeOnTheScreen();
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
    expect(screen.queryByText('Recent R.')).not.toBeOnTheScreen();
  });
});
