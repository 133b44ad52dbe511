import { scheduleUnfilledNotice } from '../../../functions/src/hiring/unfilled/schedule-unfilled-notice';
import { sendUnfilledNotices } from '../../../functions/src/hiring/unfilled/send-unfilled-notices';
import { createRecruiter } from '../../factories/accounts';
import { createPostedBooking, updateDocument } from '../../factories/hiring';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

beforeEach(() => createRecruiter(server, { id: 'grace' }));

/** Posts at 08:00 on 11 January. The booking defaults to 09:00 on the 12th. */
async function postBooking(overrides = {}) {
  const { booking } = await createPostedBooking(server, overrides);
  await scheduleUnfilledNotice({ before: undefined, after: booking }, server);
  return booking;
}

async function changeBooking({ id }, time, changes) {
  server.now = Date.parse(time);
  const before = await server.getDocument('bookings', id);
  await updateDocument(server, 'bookings', id, changes);
  await scheduleUnfilledNotice({ before, after: { ...before, ...changes } }, server);
}

/** Runs the scheduled job at `time`, and returns every notification that exists afterwards. */
async function runScheduledJob(time) {
  server.now = Date.parse(time);
  await sendUnfilledNotices(server);
  return server.listDocuments('notifications');
}

test('tells staff of an urgent booking after 30 minutes, with a link to it', async () => {
  const booking = await postBooking({ urgent: true, startDate: '2027-01-20' });

  expect(await runScheduledJob('2027-01-11T08:30Z')).toMatchObject([
    {
      userId: 'grace',
      title: 'An urgent booking has no applicants',
      body: 'Chef de partie at The Copper Larder, Wed 20 Jan, 09:00–17:30. See who’s free.',
      payload: { screen: 'staffBooking', bookingId: booking.id },
    },
  ]);
});

test.each([
  ['an urgent booking', { urgent: true }, '2027-01-11T08:29Z', 0],
  ['a booking for the same day', { startDate: '2027-01-11' }, '2027-01-11T08:29Z', 0],
  ['a booking for the same day', { startDate: '2027-01-11' }, '2027-01-11T08:30Z', 1],
  ['a booking that starts in 25 hours', {}, '2027-01-11T08:59Z', 0],
  ['a booking that starts in 25 hours', {}, '2027-01-11T09:00Z', 1],
])('%s with %j has at %s made %i notifications', async (_description, overrides, time, expectedCount) => {
  await postBooking(overrides);

  expect(await runScheduledJob(time)).toHaveLength(expectedCount);
});

test('tells staff only once, even if an applicant comes and goes', async () => {
  const booking = await postBooking({ urgent: true });
  const notifications = await runScheduledJob('2027-01-11T08:30Z');
  await changeBooking(booking, '2027-01-11T09:00Z', { pendingApplicantCount: 1 });
  await changeBooking(booking, '2027-01-11T09:10Z', { pendingApplicantCount: 0 });

  expect(await runScheduledJob('2027-01-11T10:00Z')).toEqual(notifications);
});

test('does not tell staff of a booking with an applicant, even before the trigger has run', async () => {
  const booking = await postBooking({ urgent: true });
  await updateDocument(server, 'bookings', booking.id, { pendingApplicantCount: 1 });

  expect(await runScheduledJob('2027-01-11T08:30Z')).toEqual([]);
});

test.each([
  ['2027-01-11T08:49Z', 0],
  ['2027-01-11T08:50Z', 1],
])(
  'after the only applicant withdraws at 08:20, has at %s made %i notifications',
  async (time, expectedCount) => {
    const booking = await postBooking({ urgent: true });
    await changeBooking(booking, '2027-01-11T08:10Z', { pendingApplicantCount: 1 });
    await changeBooking(booking, '2027-01-11T08:20Z', { pendingApplicantCount: 0 });

    expect(await runScheduledJob(time)).toHaveLength(expectedCount);
  },
);

test('turning on urgent makes the notice due', async () => {
  const booking = await postBooking({ startDate: '2027-01-20' });

  await changeBooking(booking, '2027-01-11T12:00Z', { urgent: true });

  expect(await runScheduledJob('2027-01-11T12:00Z')).toHaveLength(1);
});
