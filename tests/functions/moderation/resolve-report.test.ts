import { suspendUserContract } from '../../../domain/accounts/contracts';
import { editBookingContract } from '../../../domain/bookings/contracts';
import { resolveReportContract } from '../../../domain/moderation/contracts';
import { deliverMessage } from '../../../functions/src/messages/deliver-message';
import { createChef, createRecruiter } from '../../factories/accounts';
import {
  createHire,
  createHiredChef,
  createPostedBooking,
  expectRefusal,
  findCover,
  listNotificationTitles,
  listShiftStatuses,
  THREE_DAY_TERMS,
  withdrawFromHire,
  withdrawFromShift,
} from '../../factories/hiring';
import { createBookingThread, createMessage, listMessages } from '../../factories/messages';
import { createRatedShift, submitReport } from '../../factories/moderation';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const resolveReport = ({ id }, outcome) =>
  server.invokeCallable(resolveReportContract, { id: 'grace' }, { reportId: id, outcome });

beforeEach(() => createRecruiter(server, { id: 'grace' }));

describe('a reported message', () => {
  let chef, client, thread, report;
  beforeEach(async () => {
    ({ chef, client, thread } = await createBookingThread(server));
    const params = await createMessage(server, thread.id, client, { text: 'You are useless' });
    await deliverMessage({ params }, server);
    report = await submitReport(server, chef, { kind: 'message', ...params });
  });

  test('stays when the report is dismissed', async () => {
    await resolveReport(report, 'dismissed');

    expect(await listMessages(server, thread.id)).toMatchObject([{ text: 'You are useless' }]);
  });

  test.each([
    ['dismissed', 'We’re taking no action this time. Message us if there’s more we should know.'],
    ['content_removed', 'We’ve removed it. Thank you for telling us.'],
  ])('tells the reporter of the outcome %s', async (outcome, body) => {
    await resolveReport(report, outcome);

    expect(await server.listDocuments('notifications', { userId: chef.id, type: 'report' })).toMatchObject([
      { title: 'We’ve looked at the message you reported', body },
    ]);
  });

  test('loses its text when it is removed', async () => {
    await resolveReport(report, 'content_removed');

    expect(await listMessages(server, thread.id)).toMatchObject([
      { text: 'This message was removed by Hotpass.', isRemoved: true },
    ]);
  });

  test('leaves no copy in the thread’s summary or a notification when it is removed', async () => {
    await resolveReport(report, 'content_removed');

    const copies = [
      await server.getDocument('threads', thread.id),
      await server.listDocuments('notifications'),
    ];
    expect(JSON.stringify(copies)).not.toContain('You are useless');
  });

  test('has its author told when it is removed', async () => {
    await resolveReport(report, 'content_removed');

    expect(await listNotificationTitles(server, client)).toEqual(['We removed a message of yours']);
  });

  test('gets one audit entry when the request repeats', async () => {
    await resolveReport(report, 'dismissed');

    await resolveReport(report, 'dismissed');

    expect(await server.listDocuments('auditLog')).toMatchObject([
      { action: 'report_resolved', actorId: 'grace', targetId: report.id },
    ]);
  });

  test('refuses a second, different outcome', async () => {
    await resolveReport(report, 'dismissed');

    await expectRefusal(resolveReport(report, 'content_removed'), 'report_resolved');
  });

  test('cannot close as suspended while its author is not', async () => {
    await expectRefusal(resolveReport(report, 'author_suspended'), 'author_not_suspended');
  });

  test('is removed when the report closes as suspended', async () => {
    await server.invokeCallable(suspendUserContract, { id: 'grace' }, { userId: client.id, reason: 'Abuse' });

    await resolveReport(report, 'author_suspended');

    expect(await listMessages(server, thread.id)).toMatchObject([{ isRemoved: true }]);
  });
});

describe('a removed job', () => {
  async function removeJob({ id }) {
    const report = await submitReport(server, await createChef(server), { kind: 'job', bookingId: id });
    await resolveReport(report, 'content_removed');
  }

  test('takes no applications and has no free text', async () => {
    const { booking } = await createPostedBooking(server, { notes: 'Cash only' });

    await removeJob(booking);

    expect(await server.getDocument('bookings', booking.id)).toMatchObject({
      acceptsApplications: false,
      duties: '',
      dressCode: '',
      notes: '',
    });
  });

  test('keeps a hired chef’s shift', async () => {
    const { booking } = await createPostedBooking(server, { chefsNeeded: 2 });
    const { chef } = await createHiredChef(server, booking);

    await removeJob(booking);

    expect(await listShiftStatuses(server, chef)).toEqual(['scheduled']);
  });

  test('cannot be edited while it has a hire', async () => {
    const { booking, client } = await createHire(server);
    await removeJob(booking);
    const request = {
      bookingId: booking.id,
      rate: '16',
      chefsNeeded: 2,
      duties: '',
      dressCode: '',
      notes: '',
    };

    await expectRefusal(server.invokeCallable(editBookingContract, client, request), 'booking_not_editable');
  });

  test('is cancelled when its only chef withdraws', async () => {
    const hire = await createHire(server);
    await removeJob(hire.booking);

    await withdrawFromHire(server, hire);

    expect(await server.getDocument('bookings', hire.booking.id)).toMatchObject({
      status: 'cancelled',
      acceptsApplications: false,
    });
  });

  test('refuses findCover for cover that was offered before the removal', async () => {
    const { booking, shifts } = await createHire(server, THREE_DAY_TERMS);
    await withdrawFromShift(server, shifts[1]);

    await removeJob(booking);

    await expectRefusal(findCover(server, shifts[1]), 'cover_not_needed');
  });

  test('offers no cover when a chef withdraws from one shift', async () => {
    const { booking, shifts } = await createHire(server, THREE_DAY_TERMS);
    await removeJob(booking);

    await withdrawFromShift(server, shifts[1]);

    await expectRefusal(findCover(server, shifts[1]), 'cover_not_needed');
  });

  test('stays closed when one of two chefs withdraws', async () => {
    const hire = await createHire(server, { chefsNeeded: 2 });
    await createHiredChef(server, hire.booking);
    await removeJob(hire.booking);

    await withdrawFromHire(server, hire);

    expect(await server.getDocument('bookings', hire.booking.id)).toMatchObject({
      chefsNeeded: 1,
      acceptsApplications: false,
    });
  });
});

describe('a removed review', () => {
  let chef, shift;
  beforeEach(async () => {
    ({ chef, shift } = await createRatedShift(server));
    await resolveReport(
      await submitReport(server, chef, { kind: 'review', shiftId: shift.id }),
      'content_removed',
    );
  });

  test('leaves the chef’s public profile and average', async () => {
    expect(await server.getDocument('publicChefProfiles', chef.id)).toMatchObject({
      recentReviews: [],
      ratingCount: 0,
      ratingAvg: 0,
    });
  });

  test('leaves the shift rated, so that its author cannot post it again', async () => {
    expect((await server.getDocument('shifts', shift.id)).isRated).toBe(true);
  });
});

test('refuses to remove content for a reported person', async () => {
  const { chef, client } = await createBookingThread(server);
  const report = await submitReport(server, chef, { kind: 'person', userId: client.id });

  await expectRefusal(resolveReport(report, 'content_removed'), 'invalid_request');
});
