import { approveTimesheetContract, correctShiftContract } from '../../../domain/shifts/contracts';
import { createRecruiter } from '../../factories/accounts';
import { createBooking, createShift } from '../../factories/bookings';
import { createClockSteps, createHiredShift } from '../../factories/shifts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const { getShift, clockIn, clockOut } = createClockSteps(server);
const parseTime = (time) => Date.parse(`2027-01-12T${time}Z`);

/** One chef holds 09:00–15:00 and 15:00–19:00 on 2027-01-12, and has clocked in to both. */
async function createOpenShifts() {
  const { chef, client, venue, shift } = await createHiredShift(server, { booking: { shiftEnd: '15:00' } });
  const booking = await createBooking(server, venue, { shiftStart: '15:00', shiftEnd: '19:00' });
  const shifts = { first: shift, second: await createShift(server, booking, chef) };
  await clockIn(shifts.first, '2027-01-12T09:00Z');
  await clockIn(shifts.second, '2027-01-12T15:00:10Z');
  return { client, ...shifts };
}

async function createOverlapDispute() {
  const shifts = await createOpenShifts();
  await clockOut(shifts.first, '2027-01-12T19:00Z');
  await clockOut(shifts.second, '2027-01-12T19:00Z');
  return shifts;
}

async function correctFinish(shift, time) {
  return server.invokeCallable(correctShiftContract, await createRecruiter(server), {
    shiftId: shift.id,
    clockInAt: parseTime('09:00'),
    clockOutAt: parseTime(time),
    breakMins: 30,
    note: 'Agreed',
  });
}

test.each([
  ['first', 'second'],
  ['second', 'first'],
])('clocking out of the %s and then the %s shift at 19:00 disputes only the first', async (...names) => {
  const shifts = await createOpenShifts();

  for (const name of names) await clockOut(shifts[name], '2027-01-12T19:00Z');

  expect(await getShift(shifts.first)).toMatchObject({
    status: 'disputed',
    disputeSource: 'overlap',
    clockOutAt: parseTime('19:00'),
    hours: null,
  });
  expect(await getShift(shifts.second)).toMatchObject({ status: 'clocked_out', hours: 3.5 });
});

test('a clock-out in the minute of the next clock-in is not an overlap', async () => {
  const { first } = await createOpenShifts();

  await clockOut(first, '2027-01-12T15:00:40Z');

  expect(await getShift(first)).toMatchObject({ status: 'clocked_out', hours: 5.5 });
});

test('refuses a correction that overlaps another payable period', async () => {
  const { first } = await createOverlapDispute();

  await expect(correctFinish(first, '15:01')).rejects.toMatchObject({ reason: 'correction_overlaps' });
});

test('accepts a correction that ends when the next period starts', async () => {
  const { first } = await createOverlapDispute();

  await correctFinish(first, '15:00');

  expect(await getShift(first)).toMatchObject({ status: 'approved', hours: 5.5 });
});

test('refuses to approve a stored timesheet that overlaps another', async () => {
  const { client, first } = await createOverlapDispute();
  await server.saveDocument('shifts', { ...(await getShift(first)), status: 'clocked_out' });

  await expect(
    server.invokeCallable(approveTimesheetContract, client, { shiftId: first.id }),
  ).rejects.toMatchObject({
    reason: 'timesheet_needs_review',
  });
});
