import { buildShift } from '../../../dev/builders/bookings';
import { saveDocuments } from '../../../dev/seed/writers/document-writers';
import { disputeMissedClockOuts } from '../../../functions/src/shifts/dispute-missed-clock-outs';
import { createHiredShift, sendClockEvent } from '../../factories/shifts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const NEXT_MORNING = '2027-01-13T09:00Z';
const getShift = ({ id }) => server.getDocument('shifts', id);
const runJob = (time) => disputeMissedClockOuts({ ...server, now: Date.parse(time) });

/** A shift on 2027-01-12, 15:00–23:00. */
function createEveningShift(shift = { status: 'clocked_in', clockInAt: Date.parse('2027-01-12T15:00Z') }) {
  return createHiredShift(server, { booking: { shiftStart: '15:00', shiftEnd: '23:00' }, shift });
}

test.each(['scheduled', 'clocked_in'])('disputes a %s shift over 4 hours after its end', async (status) => {
  const { shift } = await createEveningShift({ status });

  await runJob('2027-01-13T03:00:01Z');

  expect(await getShift(shift)).toMatchObject({ status: 'disputed', disputeNote: 'no clock-out' });
});

test('does not dispute a shift within the 4-hour grace period', async () => {
  const { shift } = await createEveningShift();

  await runJob('2027-01-13T03:00:00Z');

  expect(await getShift(shift)).toMatchObject({ status: 'clocked_in' });
});

test('notifies the chef once when it runs twice', async () => {
  const { chef } = await createEveningShift();

  await runJob('2027-01-13T03:05Z');
  await runJob('2027-01-13T03:10Z');

  expect(await server.listDocuments('notifications', { userId: chef.id })).toHaveLength(1);
});

test('notifies the client of the dispute', async () => {
  const { client } = await createEveningShift();

  await runJob('2027-01-13T03:05Z');

  expect(await server.listDocuments('notifications', { userId: client.id })).toMatchObject([
    { body: 'The Copper Larder, Tue 12 Jan. No clock-out. The Hotpass team will check the hours.' },
  ]);
});

test('disputes more shifts than fit on a page', async () => {
  const { booking, chef } = await createEveningShift();
  const shifts = Array.from({ length: 29 }, (_, index) =>
    buildShift(booking, chef, { id: `shift-${index}` }),
  );
  await saveDocuments(server, 'shifts', shifts);

  await runJob(NEXT_MORNING);

  expect(await server.listDocuments('shifts', { status: 'disputed' })).toHaveLength(30);
});

test('an offline clock-out at 23:05 that syncs at 09:00 clears the dispute', async () => {
  const { shift } = await createEveningShift();
  await runJob('2027-01-13T03:05Z');

  await sendClockEvent(server, shift, 'clock_out', '2027-01-12T23:05Z', {
    receivedAt: Date.parse(NEXT_MORNING),
  });

  expect(await getShift(shift)).toMatchObject({
    status: 'clocked_out',
    clockOutAt: Date.parse('2027-01-12T23:05Z'),
    flags: ['late_sync'],
    disputeNote: null,
  });
});

test('a shift worked wholly offline clears the dispute', async () => {
  const { shift } = await createEveningShift({});
  await runJob('2027-01-13T03:05Z');
  const receivedAt = Date.parse(NEXT_MORNING);

  await sendClockEvent(server, shift, 'clock_in', '2027-01-12T15:00Z', { receivedAt });
  await sendClockEvent(server, shift, 'clock_out', '2027-01-12T23:00Z', { receivedAt });

  expect(await getShift(shift)).toMatchObject({ status: 'clocked_out', hours: 7.5 });
});

test('a forgotten clock-out at 09:00 stays disputed and is stored for staff', async () => {
  const { shift } = await createEveningShift();
  await runJob('2027-01-13T03:05Z');

  await sendClockEvent(server, shift, 'clock_out', NEXT_MORNING);

  expect(await getShift(shift)).toMatchObject({ status: 'disputed', hours: null });
  expect(await server.listDocuments('clockEvents')).toMatchObject([
    { occurredAt: Date.parse(NEXT_MORNING), outcome: 'needs_review' },
  ]);
});

test('a forgotten clock-out disputes a shift that the job has not reached', async () => {
  const { shift } = await createEveningShift();

  await sendClockEvent(server, shift, 'clock_out', '2027-01-13T03:00:01Z');

  expect(await getShift(shift)).toMatchObject({ status: 'disputed', disputeNote: 'no clock-out' });
});
