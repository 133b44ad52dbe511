import { contestNoShowContract } from '../../../../domain/hiring/contracts';
import { cancelDisputedShiftContract, correctShiftContract } from '../../../../domain/shifts/contracts';
import { closeEndedBookings } from '../../../../functions/src/hiring/close-ended-bookings';
import { countNoShows } from '../../../../functions/src/hiring/cover/absences';
import { createRecruiter } from '../../../factories/accounts';
import {
  createApplicant,
  createHire,
  createHiredChef,
  expectRefusal,
  findCover,
  hireApplication,
  listNotificationTitles,
  listShiftStatuses,
  reportNoShow,
  startFirstShift,
  THREE_DAY_TERMS,
  updateDocument,
} from '../../../factories/hiring';
import { sendClockEvent } from '../../../factories/shifts';
import { memoizeSetup } from '../../../support/memoize-setup';
import { setUpTestServer } from '../../../support/test-server';

const server = setUpTestServer();

const SHIFT_LENGTH_MINS = 510;

const getShift = ({ id }) => server.getDocument('shifts', id);
const contestNoShow = (shift) =>
  server.invokeCallable(
    contestNoShowContract,
    { id: shift.chefId },
    { shiftId: shift.id, reason: 'I was in the prep room' },
  );

const createNoShow = memoizeSetup(async (server, terms = {}) => {
  const hire = await createHire(server, terms);
  await reportNoShow(server, hire.shifts[0]);
  return { ...hire, shift: hire.shifts[0] };
});

describe('reportNoShow', () => {
  test('cancels only that shift', async () => {
    const { chef } = await createNoShow(server, THREE_DAY_TERMS);

    expect(await listShiftStatuses(server, chef)).toEqual(['cancelled', 'scheduled', 'scheduled']);
  });

  test.each([
    ['offered', 'the hire has more shifts', THREE_DAY_TERMS, 15],
    ['reopened', 'it was the only shift', {}, 15],
    ['none', 'the shift has ended', THREE_DAY_TERMS, SHIFT_LENGTH_MINS],
  ])('responds that cover is %s when %s', async (cover, _, terms, delayMins) => {
    const { shifts } = await createHire(server, terms);

    expect(await reportNoShow(server, shifts[0], delayMins)).toEqual({ cover });
  });

  test('responds to a repeat that cover is still offered', async () => {
    const { shift } = await createNoShow(server, THREE_DAY_TERMS);

    expect(await reportNoShow(server, shift, 16)).toEqual({ cover: 'offered' });
  });

  test('ends a hire whose only shift has ended', async () => {
    const { applicationId, shifts } = await createHire(server);

    await reportNoShow(server, shifts[0], SHIFT_LENGTH_MINS);

    expect(await server.getDocument('applications', applicationId)).toMatchObject({ closeReason: 'no_show' });
  });

  test('sets coverStatus on an ended shift of a hire that continues', async () => {
    const { shifts } = await createHire(server, THREE_DAY_TERMS);

    await reportNoShow(server, shifts[0], SHIFT_LENGTH_MINS + 30);

    expect(await getShift(shifts[0])).toMatchObject({ status: 'cancelled', coverStatus: 'offered' });
  });

  test('notifies the chef', async () => {
    const { chef } = await createNoShow(server);

    expect(await listNotificationTitles(server, chef)).toEqual([
      'The venue says you didn’t turn up',
      'You’re hired',
    ]);
  });

  test('notifies staff', async () => {
    const recruiter = await createRecruiter(server);

    await createNoShow(server);

    expect(await listNotificationTitles(server, recruiter)).toEqual(['Amara O. didn’t turn up']);
  });

  test('counts against the chef', async () => {
    const { chef } = await createNoShow(server);

    expect(await countNoShows(server, chef.id)).toBe(1);
  });

  test('is refused 14 minutes after the start', async () => {
    const { shifts } = await createHire(server);

    await expectRefusal(reportNoShow(server, shifts[0], 14), 'no_show_too_early');
  });

  test('is refused 34 minutes after the start when the chef is running 20 minutes late', async () => {
    const { shifts } = await createHire(server);
    await updateDocument(server, 'shifts', shifts[0].id, { runningLateMins: 20 });

    await expectRefusal(reportNoShow(server, shifts[0], 34), 'no_show_too_early');
  });

  test('is refused after a clock-in', async () => {
    const { booking, chef, shifts } = await createHire(server);
    await startFirstShift(server, booking, chef);

    await expectRefusal(reportNoShow(server, shifts[0]), 'no_show_not_reportable');
  });
});

test('a clock-in that syncs after the report opens a dispute', async () => {
  const { shift } = await createNoShow(server);

  await sendClockEvent(server, shift, 'clock_in', '2027-01-12T08:55Z', {
    receivedAt: Date.parse('2027-01-12T11:00Z'),
  });

  expect(await getShift(shift)).toMatchObject({ status: 'disputed' });
});

test('a replacement is refused once the reported chef’s clock-in has synced', async () => {
  const { booking, shift } = await createNoShow(server);
  const { applicationId } = await createApplicant(server, booking);
  await sendClockEvent(server, shift, 'clock_in', '2027-01-12T08:55Z', {
    receivedAt: Date.parse('2027-01-12T11:00Z'),
  });

  await expectRefusal(hireApplication(server, booking, applicationId), 'dates_filled');
});

describe('a clock-in that syncs on a reopened booking', () => {
  async function createSyncedNoShow() {
    const noShow = await createNoShow(server);
    await sendClockEvent(server, noShow.shift, 'clock_in', '2027-01-12T08:55Z', {
      receivedAt: Date.parse('2027-01-12T11:00Z'),
    });
    return { ...noShow, recruiter: await createRecruiter(server) };
  }

  test('adds its date to filledDates, which hides Hire', async () => {
    const { booking } = await createSyncedNoShow();

    expect(await server.getDocument('bookings', booking.id)).toMatchObject({ filledDates: ['2027-01-12'] });
  });

  test('frees the date when staff cancel the shift', async () => {
    const { booking, shift, recruiter } = await createSyncedNoShow();

    await server.invokeCallable(cancelDisputedShiftContract, recruiter, {
      shiftId: shift.id,
      reason: 'Left at once',
    });

    expect(await server.getDocument('bookings', booking.id)).toMatchObject({ filledDates: [] });
  });

  async function createApprovedNoShow() {
    const noShow = await createSyncedNoShow();
    const { shift, recruiter } = noShow;
    server.now = Date.parse('2027-01-13T09:00Z');
    await closeEndedBookings(server);

    await server.invokeCallable(correctShiftContract, recruiter, {
      shiftId: shift.id,
      clockInAt: shift.startsAt,
      clockOutAt: shift.endsAt,
      breakMins: 30,
      note: 'Confirmed by the head chef',
    });
    return noShow;
  }

  test('counts as worked on the ended hire once staff approve the hours', async () => {
    const { applicationId } = await createApprovedNoShow();

    expect(await server.getDocument('applications', applicationId)).toMatchObject({
      hireEnd: { workedShiftCount: 1 },
    });
  });

  test('completes the expired booking once staff approve the hours', async () => {
    const { booking } = await createApprovedNoShow();

    expect(await server.getDocument('bookings', booking.id)).toMatchObject({
      status: 'completed',
      closeReason: null,
    });
  });
});

test('cover is refused once the reported chef’s clock-in has synced', async () => {
  const { shift } = await createNoShow(server, THREE_DAY_TERMS);
  await sendClockEvent(server, shift, 'clock_in', '2027-01-12T08:55Z', {
    receivedAt: Date.parse('2027-01-12T11:00Z'),
  });

  await expectRefusal(findCover(server, shift), 'cover_not_needed');
});

describe('contestNoShow', () => {
  async function createContest() {
    const recruiter = await createRecruiter(server);
    const noShow = await createNoShow(server);
    await contestNoShow(noShow.shift);
    return { ...noShow, recruiter };
  }

  const upholdNoShow = ({ recruiter, shift }) =>
    server.invokeCallable(cancelDisputedShiftContract, recruiter, {
      shiftId: shift.id,
      reason: 'Not on the door camera',
    });

  test('opens a dispute with the chef’s reason', async () => {
    const { shift } = await createContest();

    expect(await getShift(shift)).toMatchObject({
      status: 'disputed',
      disputeSource: 'chef',
      disputeNote: 'I was in the prep room',
    });
  });

  test.each(['client', 'recruiter'])('notifies the %s', async (role) => {
    const user = (await createContest())[role];

    expect(await listNotificationTitles(server, user)).toContain('Amara O. has contested a no-show');
  });

  test('stops the no-show from counting', async () => {
    const { chef } = await createContest();

    expect(await countNoShows(server, chef.id)).toBe(0);
  });

  test('counts the no-show again when staff uphold it', async () => {
    const contest = await createContest();

    await upholdNoShow(contest);

    expect(await countNoShows(server, contest.chef.id)).toBe(1);
  });

  test('does not stop the client from hiring a replacement', async () => {
    const { booking } = await createContest();

    const { chef } = await createHiredChef(server, booking);

    expect(await listShiftStatuses(server, chef)).toEqual(['scheduled']);
  });

  test('does not stop the client from finding cover', async () => {
    const { shift } = await createNoShow(server, THREE_DAY_TERMS);
    await contestNoShow(shift);

    await findCover(server, shift);

    expect(await getShift(shift)).toMatchObject({ status: 'disputed', coverStatus: 'posted' });
  });

  test('is refused after staff have upheld the no-show', async () => {
    const contest = await createContest();
    await upholdNoShow(contest);

    await expectRefusal(contestNoShow(contest.shift), 'no_show_not_contestable');
  });

  test('is refused for a shift that is not a no-show', async () => {
    const { shifts } = await createHire(server);

    await expectRefusal(contestNoShow(shifts[0]), 'no_show_not_contestable');
  });

  test('is refused once the client’s deletion has started', async () => {
    const { client, shift } = await createNoShow(server);
    await updateDocument(server, 'users', client.id, { deletionStartedAt: 1 });

    await expectRefusal(contestNoShow(shift), 'no_show_not_contestable');
  });
});
