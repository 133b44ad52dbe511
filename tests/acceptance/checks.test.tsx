/** The specification's 12 acceptance checks. */
import { screen, waitFor } from '@testing-library/react-native';

import { buildApplication } from '../../dev/builders/applications';
import { DEV_MAIL_COLLECTION } from '../../dev/dev-collections';
import { HOUR_MS } from '../../domain/core/durations';
import { rateShiftContract } from '../../domain/shifts/contracts';
import { createClientWithVenue, createRecruiter } from '../factories/accounts';
import { createBooking } from '../factories/bookings';
import { createPendingChef } from '../factories/chefs';
import { createApplicant, createHiredChef, createPostedBooking } from '../factories/hiring';
import { createBookingThread } from '../factories/messages';
import { createInvoice, createPayParties } from '../factories/pay';
import { createHiredShift, createShiftStartingIn, createTimesheet } from '../factories/shifts';
import {
  completeBankStep,
  completeDetailsStep,
  completeExperienceStep,
  completePreferencesStep,
  completeRightToWorkStep,
} from '../support/chef-setup-steps';
import { clockOut, waitForShift } from '../support/shift-steps';
import { pickTime, press, setOnline, setUpTestApp, typeText } from '../support/test-app';

const { server, renderApp, setTime } = setUpTestApp({ hasTriggers: true });

afterEach(() => jest.restoreAllMocks());

function waitForSignInCode(email) {
  return waitFor(async () => {
    const mails = await server.listDocuments(DEV_MAIL_COLLECTION, { to: email });
    expect(mails).toHaveLength(1);
    return mails[0].subject.match(/\d{6}/)[0];
  });
}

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

test('check 1: a new chef signs up and completes the profile, is pending and cannot apply', async () => {
  await renderApp();

  await press(/^I’m a chef/, 'radio');
  await typeText('Email', 'sam@example.com');
  await press('Email me a code');
  await typeText('Six-digit code', await waitForSignInCode('sam@example.com'));
  await completeDetailsStep();
  await completeExperienceStep();
  await completePreferencesStep();
  await completeRightToWorkStep();
  await completeBankStep();

  expect(await screen.findByText('Verification pending – you can browse but not apply.')).toBeOnTheScreen();
  expect(await server.listDocuments('chefProfiles')).toMatchObject([
    { fullName: 'Sam Rivera', verification: 'pending' },
  ]);

  const { venue } = await createClientWithVenue(server);
  await createBooking(server, venue);
  await press(/The Copper Larder/);

  expect(await screen.findByText('You can apply once verified')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply' })).not.toBeOnTheScreen();
});

test('check 2: staff approve a pending chef, who is notified and can apply to a matching job', async () => {
  const chef = await createPendingChef(server);
  const { venue } = await createClientWithVenue(server);
  await createBooking(server, venue);

  await renderApp({ user: await createRecruiter(server) });
  await press(/Amara Okafor/);
  await press('Approve');
  await press('Approve chef');
  await screen.findByText('Nobody’s waiting');

  await renderApp({ user: chef, path: '/notifications' });
  await press(/You’re verified/);
  expect(await screen.findByText('Matched')).toBeOnTheScreen();
  await press(/The Copper Larder/);

  expect(await screen.findByRole('button', { name: 'Apply' })).toBeEnabled();
});

test('check 3: a booking that ends before it starts shows an error and is not saved', async () => {
  const { client } = await createClientWithVenue(server);
  await renderApp({ user: client });
  await press('New booking');
  await typeText('Hourly rate', '18');
  await pickTime('Start time', '17:00');
  await pickTime('End time', '09:00');

  await press('Post booking');

  expect(await screen.findByText('Check the dates and times.')).toBeOnTheScreen();
  expect(screen.getByText(/^The end time must be after the start time\./)).toBeOnTheScreen();
  expect(await server.listDocuments('bookings')).toEqual([]);
});

test('check 4: hiring one of two applicants fills the booking and notifies the other', async () => {
  const { client, booking } = await createPostedBooking(server, { chefsNeeded: 1 });
  await createApplicant(server, booking, { fullName: 'Tomasz Kowalski' });
  const { chef: otherChef } = await createApplicant(server, booking, { fullName: 'Leila Mansour' });
  await renderApp({ user: client, path: `/client/booking/${booking.id}` });

  await press('Hire Tomasz K.');
  await press('Confirm hire');

  expect(await screen.findByText('Filled')).toBeOnTheScreen();
  expect(await server.getDocument('bookings', booking.id)).toMatchObject({ status: 'filled' });
  await renderApp({ user: otherChef, path: '/notifications' });
  expect(await screen.findByText('This job has been filled')).toBeOnTheScreen();
});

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
  expect(await screen.findByText('£15.45')).toBeOnTheScreen();
});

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

test('check 9: rating an approved shift 5 and 4 counts once, and a second rating is blocked', async () => {
  const { chef, client, shift } = await createTimesheet(server, { status: 'approved' });
  await renderApp({ user: client, path: `/client/timesheet/${shift.id}` });

  await press('Rate this shift');
  await press('Performance, 5 stars', 'radio');
  await press('Punctuality, 4 stars', 'radio');
  await press('Send rating');

  await screen.findByLabelText('Punctuality: 4 out of 5');
  expect(screen.queryByRole('button', { name: 'Rate this shift' })).not.toBeOnTheScreen();
  const secondRating = { shiftId: shift.id, performance: 1, punctuality: 1, comment: '' };
  await expect(server.invokeCallable(rateShiftContract, client, secondRating)).rejects.toMatchObject({
    reason: 'already_rated',
  });
  expect(await server.getDocument('chefProfiles', chef.id)).toMatchObject({ ratingCount: 1, ratingAvg: 4.5 });
});

test('check 10: a client’s message reaches the hired chef as a push and in the thread', async () => {
  const { chef, client, thread } = await createBookingThread(server);
  await renderApp({ user: client, path: `/thread/${thread.id}` });

  await typeText('Message', 'Use the green door.');
  await press('Send');

  const listPushes = () => server.listDocuments('devPushes', { userId: chef.id });
  await waitFor(async () => expect(await listPushes()).toHaveLength(1));
  const [push] = await listPushes();
  expect(push).toEqual({
    userId: chef.id,
    title: 'The Copper Larder',
    body: 'Use the green door.',
    data: { screen: 'thread', threadId: thread.id },
  });

  const gateways = await renderApp({ user: chef, path: '/chef/learning' });
  gateways.push.openPush(push.data);

  expect(await screen.findByHintText('From The Copper Larder')).toHaveTextContent('Use the green door.');
});

test('check 11: a declined card leaves the invoice issued and offers a retry', async () => {
  const parties = await createPayParties(server);
  const invoice = await createInvoice(server, parties);
  await renderApp({ user: parties.client, path: '/client/invoices' });

  await press(/HP-000001/);
  await press('Pay');
  await press(/ending 0002/, 'radio');
  await press('Pay £172.14');

  expect(await screen.findByText('Your card was declined')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  expect(await server.getDocument('invoices', invoice.id)).toMatchObject({ status: 'issued' });
});

test('check 12: applying for a job that overlaps a held shift is refused', async () => {
  const { venue, booking } = await createPostedBooking(server, { shiftStart: '09:00', shiftEnd: '17:30' });
  const { chef } = await createHiredChef(server, booking);
  const overlappingBooking = await createBooking(server, venue, { shiftStart: '17:00', shiftEnd: '23:00' });
  await renderApp({ user: chef, path: `/chef/job/${overlappingBooking.id}` });

  await press('Apply');

  expect(await screen.findByRole('heading', { name: 'You already have a shift then.' })).toBeOnTheScreen();
  expect(await server.listDocuments('applications', { bookingId: overlappingBooking.id })).toEqual([]);
});
