import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '../../../domain/core/durations';
import { createTimesheet } from '../../factories/shifts';
import { waitForShift } from '../../support/shift-steps';
import { press, setUpTestApp, typeText } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();
const FLAGGED = { flags: ['location_unavailable'] };

/** Creates `count` timesheets of £128.00 from 1 January 2027, with the ids `shift-0` onwards. */
async function createTimesheets(count, overrides = {}) {
  const { client, shift } = await createTimesheet(server, { id: 'shift-0', ...overrides });
  for (let index = 0; index < count; index += 1) {
    const offsetMs = (index - 3) * DAY_MS;
    await server.saveDocument('shifts', {
      ...shift,
      id: `shift-${index}`,
      date: `2027-01-0${index + 1}`,
      startsAt: shift.startsAt + offsetMs,
      endsAt: shift.endsAt + offsetMs,
      clockInAt: shift.clockInAt + offsetMs,
      clockOutAt: shift.clockOutAt + offsetMs,
    });
  }
  return client;
}

const renderTimesheets = (client) => renderApp({ user: client, path: '/client/timesheets' });

test('eight timesheets take two taps', async () => {
  await renderTimesheets(await createTimesheets(8));

  await press('Approve all 8 · £1,024.00');
  await press('Skip for now');

  expect(await screen.findByText('Nothing to approve')).toBeOnTheScreen();
  expect(await server.listDocuments('shifts', { status: 'approved' })).toHaveLength(8);
});

test('the ratings screen rates only the shifts that were given scores', async () => {
  await renderTimesheets(await createTimesheets(2));
  await press('Approve all 2 · £256.00');

  await press('Amara O., Sat 2 Jan: Performance, 5 stars', 'radio');
  await press('Amara O., Sat 2 Jan: Punctuality, 4 stars', 'radio');
  await press('Send rating');

  await screen.findByText('Thanks for rating');
  expect(await server.listDocuments('ratings')).toMatchObject([
    { shiftId: 'shift-1', performance: 5, punctuality: 4 },
  ]);
});

test('names a timesheet that changed during the approval', async () => {
  const { auth } = await renderTimesheets(await createTimesheets(2));
  await screen.findByRole('button', { name: 'Approve all 2 · £256.00' });
  const idToken = await auth.currentUser.getIdToken();
  // The request waits for its ID token, so the dispute commits first.
  jest.spyOn(auth.currentUser, 'getIdToken').mockImplementationOnce(async () => {
    await server.db.doc('shifts/shift-1').update({ status: 'disputed', disputeSource: 'staff' });
    return idToken;
  });

  await press('Approve all 2 · £256.00');
  await press('Skip for now');

  expect(await screen.findByText('1 changed and was left out')).toBeOnTheScreen();
  expect(screen.getByText('Amara O., Sat 2 Jan')).toBeOnTheScreen();
});

test('marks a 0-hour timesheet under Check first', async () => {
  const { client } = await createTimesheet(server, { clockOutAt: Date.parse('2027-01-04T09:10Z') });

  await renderTimesheets(client);

  expect(await screen.findByText('0 hours: pays nothing')).toBeOnTheScreen();
  expect(screen.getByText('Check first')).toBeOnTheScreen();
});

test('offers ratings once, after the last of two single approvals', async () => {
  await renderTimesheets(await createTimesheets(2, FLAGGED));
  await press('Approve Amara O., Fri 1 Jan');
  await screen.findByText('Timesheet approved');
  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Approve Amara/ }).length).toBe(1));

  await press('Approve Amara O., Sat 2 Jan');

  expect(await screen.findByRole('heading', { name: 'Rate your chefs' })).toBeOnTheScreen();
});

test('disables the next timesheet while an approval is pending', async () => {
  const { auth } = await renderTimesheets(await createTimesheets(2, FLAGGED));
  const nextButton = { name: 'Approve Amara O., Sat 2 Jan' };
  await screen.findByRole('button', nextButton);
  // The request waits for its ID token, so it stays pending.
  jest.spyOn(auth.currentUser, 'getIdToken').mockReturnValue(new Promise(() => {}));

  await press('Approve Amara O., Fri 1 Jan');

  await waitFor(() => expect(screen.getByRole('button', nextButton)).toBeDisabled());
});

test('disputes a timesheet with a reason', async () => {
  const { client, shift } = await createTimesheet(server, FLAGGED);
  await renderTimesheets(client);

  await press('Dispute Amara O., Mon 4 Jan');
  await typeText('Reason', 'Left at 15:00');
  await press('Send dispute');

  await waitForShift(server, shift, { status: 'disputed', disputeNote: 'Left at 15:00' });
});

test('lists a no-show under Disputed', async () => {
  const { client } = await createTimesheet(server, { status: 'cancelled', cancellationCause: 'no_show' });
  await renderTimesheets(client);

  await press('Disputed', 'tab');

  expect(await screen.findByText('Reported as a no-show')).toBeOnTheScreen();
});
