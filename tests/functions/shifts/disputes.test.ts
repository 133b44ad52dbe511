import {
  cancelDisputedShiftContract,
  correctShiftContract,
  rateShiftContract,
  reopenShiftContract,
} from '../../../domain/shifts/contracts';
import { createChef, createRecruiter } from '../../factories/accounts';
import { createShift } from '../../factories/bookings';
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

const sendAsStaff = async (contract, shift, reason = 'Wrong hours') =>
  server.invokeCallable(contract, await createRecruiter(server), { shiftId: shift.id, reason });
const correctShift = (caller, shift, overrides) =>
  server.invokeCallable(correctShiftContract, caller, {
    shiftId: shift.id,
    ...CORRECTION,
    note: 'Agreed',
    ...overrides,
  });

describe('resolving', () => {
  test('pays the corrected times and keeps the clocked ones', async () => {
    const { shift } = await createTimesheet(server, DISPUTED);

    await correctShift(await createRecruiter(server), shift);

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

    await correctShift(await createRecruiter(server), shift);

    expect(await server.getDocument('bookings', booking.id)).toMatchObject({
      status: 'in_progress',
      firstClockInAt: Date.parse('2027-01-04T09:00Z'),
    });
  });

  test('twice with the same times counts the shift once', async () => {
    const recruiter = await createRecruiter(server);
    const { chef, shift } = await createTimesheet(server, DISPUTED);

    await correctShift(recruiter, shift);
    await correctShift(recruiter, shift);

    expect(await getProfile(chef)).toMatchObject({ shiftsCompleted: 1 });
  });

  test('refuses other times once the dispute is resolved', async () => {
    const recruiter = await createRecruiter(server);
    const { shift } = await createTimesheet(server, DISPUTED);
    await correctShift(recruiter, shift);

    await expect(correctShift(recruiter, shift, { breakMins: 0 })).rejects.toMatchObject({
      reason: 'shift_not_disputed',
    });
  });

  test.each([
    ['2027-01-04T15:00Z', '2027-01-04T09:00Z', 'invalid_request'],
    ['2027-01-06T09:00Z', '2027-01-06T15:00Z', 'correction_out_of_range'],
  ])('refuses times from %s to %s as %s', async (start, end, reason) => {
    const { shift } = await createTimesheet(server, DISPUTED);
    const times = { clockInAt: Date.parse(start), clockOutAt: Date.parse(end) };

    await expect(correctShift(await createRecruiter(server), shift, times)).rejects.toMatchObject({ reason });
  });

  test('by cancelling leaves nothing to pay', async () => {
    const { shift } = await createTimesheet(server, DISPUTED);

    await sendAsStaff(cancelDisputedShiftContract, shift, 'No-show');

    expect(await getShift(shift)).toMatchObject({
      status: 'cancelled',
      grossPence: null,
      resolutionNote: 'No-show',
    });
  });

  test('tells the chef that their hours changed', async () => {
    const { chef, shift } = await createTimesheet(server, { ...DISPUTED, hours: 7.75 });

    await correctShift(await createRecruiter(server), shift);

    expect(await server.listDocuments('notifications', { userId: chef.id })).toMatchObject([
      {
        title: 'We’ve changed your hours',
        body: 'The Copper Larder, Mon 4 Jan. From 7.75 h to 5.75 h, £92.00 before holiday pay. Open the shift to see why.',
      },
    ]);
  });

  test('keeps every reason in the history', async () => {
    const { shift } = await createTimesheet(server, DISPUTED);
    await correctShift(await createRecruiter(server), shift);

    await sendAsStaff(reopenShiftContract, shift, 'New evidence');

    const { history } = await getShift(shift);
    expect(history.map(({ reason }) => reason)).toEqual(['Left early', 'Agreed', 'New evidence']);
  });

  test('refuses a finish over an hour in the future', async () => {
    const { shift } = await createTimesheet(server, DISPUTED);
    server.now = Date.parse('2027-01-04T13:59Z');

    await expect(correctShift(await createRecruiter(server), shift)).rejects.toMatchObject({
      reason: 'correction_in_future',
    });
  });

  test('refuses a correction once the chef’s deletion has started', async () => {
    const { chef, shift } = await createTimesheet(server, DISPUTED);
    await server.db.doc(`users/${chef.id}`).update({ deletionStartedAt: server.now });

    await expect(correctShift(await createRecruiter(server), shift)).rejects.toMatchObject({
      reason: 'shift_account_deleted',
    });
  });

  test('by cancelling removes the rating from the chef’s average', async () => {
    const { chef, client, shift } = await createTimesheet(server, { status: 'approved' });
    await server.saveDocument('chefProfiles', {
      ...chef,
      ratingAvg: 5,
      ratingCount: 2,
      ratingScoreTotal: 10,
    });
    await server.invokeCallable(rateShiftContract, client, {
      shiftId: shift.id,
      performance: 1,
      punctuality: 1,
      comment: '',
    });
    await sendAsStaff(reopenShiftContract, shift);

    await sendAsStaff(cancelDisputedShiftContract, shift);

    expect(await getProfile(chef)).toMatchObject({ ratingAvg: 5, ratingCount: 2, ratingScoreTotal: 10 });
    expect(await server.listDocuments('ratings')).toEqual([]);
  });

  test('refuses a second cancellation with another reason', async () => {
    const { shift } = await createTimesheet(server, DISPUTED);
    await sendAsStaff(cancelDisputedShiftContract, shift, 'No-show');

    await expect(sendAsStaff(cancelDisputedShiftContract, shift, 'Ill')).rejects.toMatchObject({
      reason: 'shift_not_disputed',
    });
  });

  test('cannot cancel an approved shift', async () => {
    const { shift } = await createTimesheet(server, { status: 'approved' });

    await expect(sendAsStaff(cancelDisputedShiftContract, shift)).rejects.toMatchObject({
      reason: 'shift_not_disputed',
    });
  });
});

describe('returning to disputed', () => {
  test('undoes the approval and its count', async () => {
    const { chef, shift } = await createTimesheet(server, { status: 'approved', approvedAt: server.now });
    await server.saveDocument('chefProfiles', { ...chef, shiftsCompleted: 1 });

    await sendAsStaff(reopenShiftContract, shift);

    expect(await getShift(shift)).toMatchObject({ status: 'disputed', approvedAt: null });
    expect(await getProfile(chef)).toMatchObject({ shiftsCompleted: 0 });
  });

  test('accepts a cancelled shift, and keeps the count', async () => {
    const { chef, shift } = await createTimesheet(server, { status: 'cancelled' });

    await sendAsStaff(reopenShiftContract, shift);

    expect(await getShift(shift)).toMatchObject({ status: 'disputed' });
    expect(await getProfile(chef)).toMatchObject({ shiftsCompleted: 0 });
  });

  test.each([
    ['that starts in the future', { startsAt: Date.parse('2027-02-01T09:00Z') }, 'shift_not_started'],
    ['of a deleted chef', { chefId: 'deleted' }, 'shift_account_deleted'],
    ['of a deleted client', { clientId: 'deleted' }, 'shift_account_deleted'],
  ])('refuses a cancelled shift %s', async (_, overrides, reason) => {
    const { shift } = await createTimesheet(server, { status: 'cancelled', ...overrides });

    await expect(sendAsStaff(reopenShiftContract, shift)).rejects.toMatchObject({ reason });
  });

  test('refuses a cancelled shift once the client’s deletion has started', async () => {
    const { client, shift } = await createTimesheet(server, { status: 'cancelled' });
    await server.db.doc(`users/${client.id}`).update({ deletionStartedAt: server.now });

    await expect(sendAsStaff(reopenShiftContract, shift)).rejects.toMatchObject({
      reason: 'shift_account_deleted',
    });
  });

  test('refuses a cancelled shift whose date another chef has filled', async () => {
    const { booking, shift } = await createTimesheet(server, { status: 'cancelled' });
    await createShift(server, booking, await createChef(server), { status: 'approved' });

    await expect(sendAsStaff(reopenShiftContract, shift)).rejects.toMatchObject({
      reason: 'shift_date_filled',
    });
  });

  test('accepts an approved shift whose chef has no profile', async () => {
    const { shift } = await createTimesheet(server, { status: 'approved', chefId: 'deleted' });

    await sendAsStaff(reopenShiftContract, shift);

    expect(await getShift(shift)).toMatchObject({ status: 'disputed' });
  });

  test('refuses a shift that a pay run has claimed', async () => {
    const { shift } = await createTimesheet(server, { status: 'approved', payRunId: 'run' });

    await expect(sendAsStaff(reopenShiftContract, shift)).rejects.toMatchObject({
      reason: 'shift_in_pay_run',
    });
  });
});
