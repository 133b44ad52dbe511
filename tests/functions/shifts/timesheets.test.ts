import {
  approveTimesheetContract,
  cancelDisputedShiftContract,
  correctShiftContract,
  disputeTimesheetContract,
  rateShiftContract,
  reopenShiftContract,
} from '../../../domain/callables/shifts';
import { createClient, createRecruiter } from '../../factories/accounts';
import { createHiredShift, createTimesheet } from '../../factories/shifts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const DISPUTED = { status: 'disputed', disputeSource: 'client', disputeNote: 'Left early' };
const CORRECTION = {
  clockInAt: Date.parse('2027-01-04T09:00Z'),
  clockOutAt: Date.parse('2027-01-04T15:00Z'),
  breakMins: 15,
};
const getShift = ({ id }) => server.getDocument('shifts', id);
const getProfile = ({ id }) => server.getDocument('chefProfiles', id);

const approve = (caller, shift) => server.call(approveTimesheetContract, caller, { shiftId: shift.id });
const sendReason = (contract, caller, shift, reason = 'Wrong hours') =>
  server.call(contract, caller, { shiftId: shift.id, reason });
const correct = (caller, shift, overrides) =>
  server.call(correctShiftContract, caller, {
    shiftId: shift.id,
    ...CORRECTION,
    note: 'Agreed',
    ...overrides,
  });
const rate = (caller, shift, overrides) =>
  server.call(rateShiftContract, caller, {
    shiftId: shift.id,
    performance: 5,
    punctuality: 4,
    comment: '',
    ...overrides,
  });

describe('approving', () => {
  test('sets the hours, gross pay and approval time', async () => {
    const { client, shift } = await createTimesheet(server, { ratePence: 1615, breakMins: 60 });

    await approve(client, shift);

    expect(await getShift(shift)).toMatchObject({
      status: 'approved',
      hours: 7.5,
      grossPence: 12_113,
      approvedAt: server.now,
    });
  });

  test('twice counts the shift once', async () => {
    const { client, chef, shift } = await createTimesheet(server);

    await approve(client, shift);
    await approve(client, shift);

    expect(await getProfile(chef)).toMatchObject({ shiftsCompleted: 1 });
  });

  test('by staff notifies the client', async () => {
    const { client, shift } = await createTimesheet(server);

    await approve(await createRecruiter(server), shift);

    expect(await server.listDocuments('notifications', { userId: client.id })).toMatchObject([
      { title: 'We approved a timesheet for you' },
    ]);
  });

  test('refuses a disputed timesheet', async () => {
    const { client, shift } = await createTimesheet(server, DISPUTED);

    await expect(approve(client, shift)).rejects.toMatchObject({ reason: 'timesheet_not_pending' });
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

describe('resolving', () => {
  test('pays the corrected times and keeps the clocked ones', async () => {
    const { shift } = await createTimesheet(server, DISPUTED);

    await correct(await createRecruiter(server), shift);

    expect(await getShift(shift)).toMatchObject({
      status: 'approved',
      hours: 5.75,
      grossPence: 9200,
      correction: CORRECTION,
      clockOutAt: Date.parse('2027-01-04T17:30Z'),
    });
  });

  test('starts a booking that has no clock-in', async () => {
    const { booking, shift } = await createHiredShift(server, {
      booking: { type: 'long_temp', startDate: '2027-01-04', endDate: '2027-01-15' },
      shift: DISPUTED,
    });

    await correct(await createRecruiter(server), shift);

    expect(await server.getDocument('bookings', booking.id)).toMatchObject({
      status: 'in_progress',
      firstClockInAt: Date.parse('2027-01-04T09:00Z'),
    });
  });

  test('twice with the same times counts the shift once', async () => {
    const recruiter = await createRecruiter(server);
    const { chef, shift } = await createTimesheet(server, DISPUTED);

    await correct(recruiter, shift);
    await correct(recruiter, shift);

    expect(await getProfile(chef)).toMatchObject({ shiftsCompleted: 1 });
  });

  test('refuses other times once the dispute is resolved', async () => {
    const recruiter = await createRecruiter(server);
    const { shift } = await createTimesheet(server, DISPUTED);
    await correct(recruiter, shift);

    await expect(correct(recruiter, shift, { breakMins: 0 })).rejects.toMatchObject({
      reason: 'shift_not_disputed',
    });
  });

  test.each([
    ['2027-01-04T15:00Z', '2027-01-04T09:00Z', 'invalid_request'],
    ['2027-01-06T09:00Z', '2027-01-06T15:00Z', 'correction_out_of_range'],
  ])('refuses times from %s to %s as %s', async (start, end, reason) => {
    const { shift } = await createTimesheet(server, DISPUTED);
    const times = { clockInAt: Date.parse(start), clockOutAt: Date.parse(end) };

    await expect(correct(await createRecruiter(server), shift, times)).rejects.toMatchObject({ reason });
  });

  test('by cancelling leaves nothing to pay', async () => {
    const { shift } = await createTimesheet(server, DISPUTED);

    await sendReason(cancelDisputedShiftContract, await createRecruiter(server), shift, 'No-show');

    expect(await getShift(shift)).toMatchObject({
      status: 'cancelled',
      grossPence: null,
      resolutionNote: 'No-show',
    });
  });

  test('cannot cancel an approved shift', async () => {
    const { shift } = await createTimesheet(server, { status: 'approved' });

    await expect(
      sendReason(cancelDisputedShiftContract, await createRecruiter(server), shift),
    ).rejects.toMatchObject({ reason: 'shift_not_disputed' });
  });
});

describe('returning to disputed', () => {
  test('undoes the approval and its count', async () => {
    const { client, chef, shift } = await createTimesheet(server);
    await approve(client, shift);

    await sendReason(reopenShiftContract, await createRecruiter(server), shift);

    expect(await getShift(shift)).toMatchObject({ status: 'disputed', approvedAt: null });
    expect(await getProfile(chef)).toMatchObject({ shiftsCompleted: 0 });
  });

  test('accepts a cancelled shift, and keeps the count', async () => {
    const { chef, shift } = await createTimesheet(server, { status: 'cancelled' });

    await sendReason(reopenShiftContract, await createRecruiter(server), shift);

    expect(await getShift(shift)).toMatchObject({ status: 'disputed' });
    expect(await getProfile(chef)).toMatchObject({ shiftsCompleted: 0 });
  });

  test.each([
    ['that starts in the future', { startsAt: Date.parse('2027-02-01T09:00Z') }, 'shift_not_started'],
    ['of a deleted chef', { chefId: 'deleted' }, 'shift_account_deleted'],
    ['of a deleted client', { clientId: 'deleted' }, 'shift_account_deleted'],
  ])('refuses a cancelled shift %s', async (_, overrides, reason) => {
    const { shift } = await createTimesheet(server, { status: 'cancelled', ...overrides });

    await expect(sendReason(reopenShiftContract, await createRecruiter(server), shift)).rejects.toMatchObject(
      { reason },
    );
  });

  test('refuses a shift that a pay run has claimed', async () => {
    const { shift } = await createTimesheet(server, { status: 'approved', payRunId: 'run' });

    await expect(sendReason(reopenShiftContract, await createRecruiter(server), shift)).rejects.toMatchObject(
      { reason: 'shift_in_pay_run' },
    );
  });
});

describe('rating', () => {
  test('adds the mean of both scores to the chef’s average', async () => {
    const { client, chef, shift } = await createTimesheet(server, { status: 'paid' });
    await server.saveDocument('chefProfiles', { ...chef, ratingAvg: 3, ratingCount: 2, ratingScoreTotal: 6 });

    await rate(client, shift);

    expect(await getProfile(chef)).toMatchObject({ ratingAvg: 3.5, ratingCount: 3, ratingScoreTotal: 10.5 });
  });

  test('refuses a shift that is not approved', async () => {
    const { client, shift } = await createTimesheet(server);

    await expect(rate(client, shift)).rejects.toMatchObject({ reason: 'shift_not_approved' });
  });

  test.each([0, 6, 4.5])('refuses a score of %d', async (performance) => {
    const { client, shift } = await createTimesheet(server, { status: 'approved' });

    await expect(rate(client, shift, { performance })).rejects.toMatchObject({ reason: 'invalid_request' });
  });

  test('writes nothing for a deleted chef', async () => {
    const { client, shift } = await createTimesheet(server, { status: 'paid', chefId: 'deleted' });

    await expect(rate(client, shift)).rejects.toMatchObject({ reason: 'not_found' });
    expect(await server.listDocuments('ratings')).toEqual([]);
  });
});

test.each([
  ['approve', approve],
  ['dispute', (caller, shift) => sendReason(disputeTimesheetContract, caller, shift)],
  ['rate', rate],
])('another client cannot %s the shift', async (_, sendRequest) => {
  const { shift } = await createTimesheet(server);

  await expect(sendRequest(await createClient(server), shift)).rejects.toMatchObject({ reason: 'forbidden' });
});
