import { buildBookingThread } from '../../../domain/messages/thread';
import { reportRunningLateContract } from '../../../domain/shifts/contracts';
import { sendShiftReminders } from '../../../functions/src/shifts/send-shift-reminders';
import { createChef, createRecruiter } from '../../factories/accounts';
import { createHiredShift } from '../../factories/shifts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const parseTime = (time) => Date.parse(`2027-01-12T${time}Z`);
const runJob = (time) => sendShiftReminders({ ...server, now: parseTime(time) });
const CLOCKED_IN = { shift: { status: 'clocked_in', clockInAt: parseTime('09:00') } };

async function listTitles(user) {
  const notifications = await server.listDocuments('notifications', { userId: user.id });
  return notifications.map(({ title }) => title);
}

function reportRunningLate(chef, shift, delayMins, time = '08:45') {
  server.now = parseTime(time);
  return server.invokeCallable(reportRunningLateContract, chef, { shiftId: shift.id, delayMins });
}

async function createShiftWithThread() {
  const hire = await createHiredShift(server);
  const thread = await server.saveDocument(
    'threads',
    buildBookingThread(hire.booking, hire.shift, server.now),
  );
  return { ...hire, thread };
}

describe('the late alert', () => {
  test('tells the chef, the client and staff once, 15 minutes after the start', async () => {
    const recruiter = await createRecruiter(server);
    const { chef, client } = await createHiredShift(server);

    await runJob('09:15');
    await runJob('09:20');

    expect(await Promise.all([chef, client, recruiter].map(listTitles))).toEqual([
      ['You haven’t clocked in'],
      ['Amara O. hasn’t clocked in'],
      ['Amara O. hasn’t clocked in'],
    ]);
  });

  test.each([
    ['before it is due', {}, '09:14:59'],
    ['after a clock-in', CLOCKED_IN, '09:15'],
    ['for a shift that has ended', {}, '17:31'],
  ])('is not sent %s', async (_, overrides, time) => {
    await createHiredShift(server, overrides);

    await runJob(time);

    expect(await server.listDocuments('notifications')).toEqual([]);
  });
});

describe('the clock-out reminder', () => {
  test('is sent once, 15 minutes after the end', async () => {
    const { chef } = await createHiredShift(server, CLOCKED_IN);

    await runJob('17:45');
    await runJob('17:50');

    expect(await listTitles(chef)).toEqual(['You’re still clocked in']);
  });

  test('is not sent before it is due', async () => {
    const { chef } = await createHiredShift(server, CLOCKED_IN);

    await runJob('17:44:59');

    expect(await listTitles(chef)).toEqual([]);
  });
});

describe('running late', () => {
  test('posts one message to the thread when sent twice', async () => {
    const { chef, shift, thread } = await createShiftWithThread();

    await reportRunningLate(chef, shift, 20);
    await reportRunningLate(chef, shift, 20);

    expect(await server.listDocuments(`threads/${thread.id}/messages`)).toMatchObject([
      { senderId: chef.id, text: 'I’m running about 20 minutes late. I should be there by 09:20.' },
    ]);
  });

  test.each([
    ['09:34', []],
    ['09:35', ['You haven’t clocked in']],
  ])('by 20 minutes gives, at %s, the notifications %j', async (time, expectedTitles) => {
    const { chef, shift } = await createShiftWithThread();
    await reportRunningLate(chef, shift, 20);

    await runJob(time);

    expect(await listTitles(chef)).toEqual(expectedTitles);
  });

  test('notifies the client directly when there is no open thread', async () => {
    const { chef, client, shift } = await createHiredShift(server);

    await reportRunningLate(chef, shift, 10);

    expect(await listTitles(client)).toEqual(['Amara O. is running late']);
  });

  test('refuses a delay that has already elapsed', async () => {
    const { chef, shift } = await createShiftWithThread();

    await expect(reportRunningLate(chef, shift, 10, '09:10')).rejects.toMatchObject({
      reason: 'running_late_closed',
    });
  });

  test('refuses another chef', async () => {
    const { shift } = await createShiftWithThread();

    await expect(reportRunningLate(await createChef(server), shift, 10)).rejects.toMatchObject({
      reason: 'not_found',
    });
  });
});
