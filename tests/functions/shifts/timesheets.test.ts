import {
  approveTimesheetContract,
  disputeTimesheetContract,
  rateShiftContract,
} from '../../../domain/shifts/contracts';
import { createClient, createRecruiter } from '../../factories/accounts';
import { createTimesheet } from '../../factories/shifts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const DISPUTED = { status: 'disputed', disputeSource: 'client', disputeNote: 'Left early' };
const getShift = ({ id }) => server.getDocument('shifts', id);
const getProfile = ({ id }) => server.getDocument('chefProfiles', id);

const approveTimesheet = (caller, shift) =>
  server.invokeCallable(approveTimesheetContract, caller, { shiftId: shift.id });
const sendReason = (contract, caller, shift, reason = 'Wrong hours') =>
  server.invokeCallable(contract, caller, { shiftId: shift.id, reason });
const rateShift = (caller, shift, overrides) =>
  server.invokeCallable(rateShiftContract, caller, {
    shiftId: shift.id,
    performance: 5,
    punctuality: 4,
    comment: '',
    ...overrides,
  });

describe('approving', () => {
  test('sets the hours, gross pay and approval time', async () => {
    const { client, shift } = await createTimesheet(server, { ratePence: 1615, breakMins: 60 });

    await approveTimesheet(client, shift);

    expect(await getShift(shift)).toMatchObject({
      status: 'approved',
      hours: 7.5,
      grossPence: 12_113,
      approvedAt: server.now,
    });
  });

  test('twice counts the shift once', async () => {
    const { client, chef, shift } = await createTimesheet(server);

    await approveTimesheet(client, shift);
    await approveTimesheet(client, shift);

    expect(await getProfile(chef)).toMatchObject({ shiftsCompleted: 1 });
  });

  test('by staff notifies the client', async () => {
    const { client, shift } = await createTimesheet(server);

    await approveTimesheet(await createRecruiter(server), shift);

    expect(await server.listDocuments('notifications', { userId: client.id })).toMatchObject([
      { title: 'We approved a timesheet for you' },
    ]);
  });

  test('refuses a timesheet that staff approved for other times', async () => {
    const correction = { clockInAt: 0, clockOutAt: 1, breakMins: 0 };
    const { client, shift } = await createTimesheet(server, { status: 'approved', correction });

    await expect(approveTimesheet(client, shift)).rejects.toMatchObject({ reason: 'timesheet_not_pending' });
  });

  test('refuses a disputed timesheet', async () => {
    const { client, shift } = await createTimesheet(server, DISPUTED);

    await expect(approveTimesheet(client, shift)).rejects.toMatchObject({ reason: 'timesheet_not_pending' });
  });
});

describe('disputing', () => {
  test('stores the client’s reason', async () => {
    const { client, shift } = await createTimesheet(server);

    await sendReason(disputeTimesheetContract, client, shift, 'Left early');

    expect(await getShift(shift)).toMatchObject(DISPUTED);
  });

  test('notifies the chef and staff', async () => {
    const recruiter = await createRecruiter(server);
    const { client, chef, shift } = await createTimesheet(server);

    await sendReason(disputeTimesheetContract, client, shift);

    const notifications = await server.listDocuments('notifications');
    expect(notifications.map(({ userId }) => userId).sort()).toEqual([chef.id, recruiter.id].sort());
  });

  test('refuses an approved timesheet', async () => {
    const { client, shift } = await createTimesheet(server, { status: 'approved' });

    await expect(sendReason(disputeTimesheetContract, client, shift)).rejects.toMatchObject({
      reason: 'timesheet_not_pending',
    });
  });
});

describe('rating', () => {
  test('adds the mean of both scores to the chef’s average', async () => {
    const { client, chef, shift } = await createTimesheet(server, { status: 'paid' });
    await server.saveDocument('chefProfiles', { ...chef, ratingAvg: 3, ratingCount: 2, ratingScoreTotal: 6 });

    await rateShift(client, shift);

    expect(await getProfile(chef)).toMatchObject({ ratingAvg: 3.5, ratingCount: 3, ratingScoreTotal: 10.5 });
  });

  test('refuses a shift that is not approved', async () => {
    const { client, shift } = await createTimesheet(server);

    await expect(rateShift(client, shift)).rejects.toMatchObject({ reason: 'shift_not_approved' });
  });

  test.each([0, 6, 4.5])('refuses a score of %d', async (performance) => {
    const { client, shift } = await createTimesheet(server, { status: 'approved' });

    await expect(rateShift(client, shift, { performance })).rejects.toMatchObject({
      reason: 'invalid_request',
    });
  });

  test('writes nothing for a deleted chef', async () => {
    const { client, shift } = await createTimesheet(server, { status: 'paid', chefId: 'deleted' });

    await expect(rateShift(client, shift)).rejects.toMatchObject({ reason: 'not_found' });
    expect(await server.listDocuments('ratings')).toEqual([]);
  });
});

test.each([
  ['approve', approveTimesheet],
  ['dispute', (caller, shift) => sendReason(disputeTimesheetContract, caller, shift)],
  ['rate', rateShift],
])('another client cannot %s the shift', async (_, sendRequest) => {
  const { shift } = await createTimesheet(server);

  await expect(sendRequest(await createClient(server), shift)).rejects.toMatchObject({ reason: 'not_found' });
});
