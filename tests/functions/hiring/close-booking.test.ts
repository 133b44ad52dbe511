import { cancelBookingContract, endBookingContract } from '../../../domain/hiring/contracts';
import { closeEndedBookings } from '../../../functions/src/hiring/close-ended-bookings';
import { createBooking } from '../../factories/bookings';
import {
  createApplicant,
  createHiredChef,
  createPostedBooking,
  expectRefusal,
  listNotificationTitles,
  listShiftStatuses,
  readHiringState,
  startFirstShift,
  THREE_DAY_TERMS,
} from '../../factories/hiring';
import { memoizeSetup } from '../../support/memoize-setup';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** Returns a booking for 12–14 January with one of two chefs hired and one applicant waiting. */
const createStaffedBooking = memoizeSetup(async (server) => {
  const { client, booking } = await createPostedBooking(server, { ...THREE_DAY_TERMS, chefsNeeded: 2 });
  const { chef: hiredChef } = await createHiredChef(server, booking);
  const { chef: applicant } = await createApplicant(server, booking);
  return { client, booking, hiredChef, applicant };
});

async function createStartedBooking(firstShiftStatus) {
  const staffing = await createStaffedBooking(server);
  await startFirstShift(server, staffing.booking, staffing.hiredChef, firstShiftStatus);
  server.now = Date.parse('2027-01-12T15:00:00Z');
  return staffing;
}

const cancelBooking = ({ client, booking }) =>
  server.invokeCallable(cancelBookingContract, client, { bookingId: booking.id });
const endBooking = ({ client, booking }) =>
  server.invokeCallable(endBookingContract, client, { bookingId: booking.id });
const getBooking = ({ booking }) => server.getDocument('bookings', booking.id);

describe('cancelBooking', () => {
  test('closes the booking', async () => {
    const staffing = await createStaffedBooking(server);

    await cancelBooking(staffing);

    expect(await getBooking(staffing)).toMatchObject({
      status: 'cancelled',
      closeReason: 'cancelled_by_client',
      acceptsApplications: false,
      hiredCount: 0,
      pendingApplicantCount: 0,
    });
  });

  test('cancels every shift', async () => {
    const staffing = await createStaffedBooking(server);

    await cancelBooking(staffing);

    expect(await listShiftStatuses(server, staffing.hiredChef)).toEqual([
      'cancelled',
      'cancelled',
      'cancelled',
    ]);
  });

  test('notifies hired chefs', async () => {
    const staffing = await createStaffedBooking(server);

    await cancelBooking(staffing);

    expect(await listNotificationTitles(server, staffing.hiredChef)).toContain('Booking cancelled');
  });

  test('notifies applicants', async () => {
    const staffing = await createStaffedBooking(server);

    await cancelBooking(staffing);

    expect(await listNotificationTitles(server, staffing.applicant)).toEqual(['Booking cancelled']);
  });

  test('records which closed applications were hires', async () => {
    const staffing = await createStaffedBooking(server);

    await cancelBooking(staffing);

    expect(await server.listDocuments('applications', { 'hireEnd.workedShiftCount': 0 })).toMatchObject([
      { chefId: staffing.hiredChef.id },
    ]);
  });

  test('is refused once the booking has expired', async () => {
    const posted = await createPostedBooking(server, { status: 'cancelled', closeReason: 'expired' });

    await expectRefusal(cancelBooking(posted), 'booking_finished');
  });

  test('is refused after the first clock-in', async () => {
    await expectRefusal(cancelBooking(await createStartedBooking('clocked_in')), 'booking_started');
  });
});

describe('endBooking', () => {
  test('completes the booking at the current time when nobody is clocked in', async () => {
    const staffing = await createStartedBooking('clocked_out');

    await endBooking(staffing);

    expect(await getBooking(staffing)).toMatchObject({
      status: 'completed',
      closeReason: 'ended_early',
      endsAt: Date.parse('2027-01-12T15:00:00Z'),
      pendingApplicantCount: 0,
    });
  });

  test('drops the cancelled days from the booking’s dates and shift count', async () => {
    const staffing = await createStartedBooking('clocked_in');

    await endBooking(staffing);

    expect(await getBooking(staffing)).toMatchObject({ endDate: '2027-01-12', shiftCount: 1 });
  });

  test('keeps the booking in progress while a chef is clocked in', async () => {
    const staffing = await createStartedBooking('clocked_in');

    await endBooking(staffing);

    expect(await getBooking(staffing)).toMatchObject({ status: 'in_progress', acceptsApplications: false });
  });

  test('cancels only the shifts that have not started', async () => {
    const staffing = await createStartedBooking('clocked_in');

    await endBooking(staffing);

    expect(await listShiftStatuses(server, staffing.hiredChef)).toEqual([
      'clocked_in',
      'cancelled',
      'cancelled',
    ]);
  });

  test('notifies hired chefs', async () => {
    const staffing = await createStartedBooking('clocked_in');

    await endBooking(staffing);

    expect(await listNotificationTitles(server, staffing.hiredChef)).toContain('Booking ended early');
  });

  test('notifies applicants', async () => {
    const staffing = await createStartedBooking('clocked_in');

    await endBooking(staffing);

    expect(await listNotificationTitles(server, staffing.applicant)).toEqual(['This job has closed']);
  });

  describe('with a second hire who has started no shift', () => {
    async function endWithUnstartedHire() {
      const staffing = await createStartedBooking('clocked_in');
      const { applicationId } = await createHiredChef(server, staffing.booking);
      await endBooking(staffing);
      return { ...staffing, applicationId };
    }

    test('closes that hire as cancelled', async () => {
      const { applicationId } = await endWithUnstartedHire();

      expect(await server.getDocument('applications', applicationId)).toMatchObject({
        status: 'declined',
        closeReason: 'booking_cancelled',
      });
    });

    test('counts only the hire who worked', async () => {
      expect(await getBooking(await endWithUnstartedHire())).toMatchObject({
        hiredCount: 1,
        endedHireCount: 1,
      });
    });
  });

  test('is refused before the first clock-in', async () => {
    await expectRefusal(endBooking(await createStaffedBooking(server)), 'booking_not_started');
  });
});

describe('closeEndedBookings', () => {
  function runJobAt(now) {
    server.now = now;
    return closeEndedBookings(server);
  }

  test('completes an ended booking that has a hire', async () => {
    const staffing = await createStartedBooking('clocked_out');

    await runJobAt(staffing.booking.endsAt);

    expect(await getBooking(staffing)).toMatchObject({
      status: 'completed',
      closeReason: null,
      acceptsApplications: false,
    });
  });

  test('resets the count of applicants', async () => {
    const staffing = await createStaffedBooking(server);

    await runJobAt(staffing.booking.endsAt);

    expect(await getBooking(staffing)).toMatchObject({ pendingApplicantCount: 0 });
  });

  test('declines the remaining applicants', async () => {
    const staffing = await createStaffedBooking(server);

    await runJobAt(staffing.booking.endsAt);

    expect(await server.listDocuments('applications', { chefId: staffing.applicant.id })).toMatchObject([
      { status: 'declined' },
    ]);
  });

  test('notifies the remaining applicants', async () => {
    const staffing = await createStaffedBooking(server);

    await runJobAt(staffing.booking.endsAt);

    expect(await listNotificationTitles(server, staffing.applicant)).toEqual(['This job has closed']);
  });

  test('only stops applications while a chef is clocked in', async () => {
    const staffing = await createStartedBooking('clocked_in');

    await runJobAt(staffing.booking.endsAt);

    expect(await getBooking(staffing)).toMatchObject({ status: 'in_progress', acceptsApplications: false });
  });

  test('expires an ended booking with no hire', async () => {
    const posted = await createPostedBooking(server);

    await runJobAt(posted.booking.endsAt);

    expect(await getBooking(posted)).toMatchObject({ status: 'cancelled', closeReason: 'expired' });
  });

  test('notifies the client of an expiry', async () => {
    const posted = await createPostedBooking(server);

    await runJobAt(posted.booking.endsAt);

    expect(await listNotificationTitles(server, posted.client)).toEqual(['Booking expired']);
  });

  test('completes a worked booking whose hire has since ended', async () => {
    const posted = await createPostedBooking(server, { firstClockInAt: server.now, hiredCount: 0 });

    await runJobAt(posted.booking.endsAt);

    expect(await getBooking(posted)).toMatchObject({ status: 'completed' });
  });

  test('does not close a booking before its endsAt', async () => {
    const posted = await createPostedBooking(server);

    await runJobAt(posted.booking.endsAt - 1);

    expect(await getBooking(posted)).toMatchObject({ status: 'open', acceptsApplications: true });
  });

  test('does not close a draft', async () => {
    const posted = await createPostedBooking(server, { status: 'draft' });

    await runJobAt(posted.booking.endsAt);

    expect(await getBooking(posted)).toMatchObject({ status: 'draft' });
  });

  test('changes nothing on a second run', async () => {
    const { booking } = await createStartedBooking('clocked_in');
    await createPostedBooking(server);
    await runJobAt(booking.endsAt);
    const stateBefore = await readHiringState(server);

    await runJobAt(booking.endsAt + 1000);

    expect(await readHiringState(server)).toEqual(stateBefore);
  });

  test('closes more bookings than one page holds', async () => {
    const { venue, booking } = await createPostedBooking(server);
    await Promise.all(Array.from({ length: 44 }, () => createBooking(server, venue)));

    await runJobAt(booking.endsAt);

    expect(await server.listDocuments('bookings', { closeReason: 'expired' })).toHaveLength(45);
  });
});
