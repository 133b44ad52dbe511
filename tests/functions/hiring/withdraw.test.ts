import {
  declineApplicantContract,
  releaseChefContract,
  withdrawApplicationContract,
  withdrawFromHireContract,
} from '../../../domain/hiring/contracts';
import { createRecruiter } from '../../factories/accounts';
import {
  createApplicant,
  createHiredChef,
  createPostedBooking,
  expectRefusal,
  listNotificationTitles,
  listShiftStatuses,
  startFirstShift,
} from '../../factories/hiring';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

describe('a pending application', () => {
  test('is withdrawn by its chef, and the client is told', async () => {
    const { client, booking } = await createPostedBooking(server);
    const { chef, applicationId } = await createApplicant(server, booking);

    await server.call(withdrawApplicationContract, chef, { applicationId });

    expect(await server.getDocument('applications', applicationId)).toMatchObject({ status: 'withdrawn' });
    expect(await server.getDocument('bookings', booking.id)).toMatchObject({ pendingApplicantCount: 0 });
    expect(await listNotificationTitles(server, client)).toContain('Amara O. is no longer available');
  });

  test('is declined by the client, and the chef is told', async () => {
    const { client, booking } = await createPostedBooking(server);
    const { chef, applicationId } = await createApplicant(server, booking);

    await server.call(declineApplicantContract, client, { applicationId });

    expect(await server.getDocument('applications', applicationId)).toMatchObject({ status: 'declined' });
    expect(await server.getDocument('bookings', booking.id)).toMatchObject({ pendingApplicantCount: 0 });
    expect(await listNotificationTitles(server, chef)).toEqual(['Not this time']);
  });
});

describe('a hire', () => {
  async function createThreeDayHire() {
    const { client, booking } = await createPostedBooking(server, {
      type: 'long_temp',
      startDate: '2027-01-12',
      endDate: '2027-01-14',
    });
    const otherApplicant = await createApplicant(server, booking, { fullName: 'Leila Mansour' });
    return { client, booking, otherChef: otherApplicant.chef, ...(await createHiredChef(server, booking)) };
  }

  function withdrawFromHire({ chef, applicationId }, reason = 'I’ve broken my wrist') {
    return server.call(withdrawFromHireContract, chef, { applicationId, reason });
  }

  function releaseChef({ client, applicationId }) {
    return server.call(releaseChefContract, client, { applicationId });
  }

  describe.each([
    ['withdrawal', withdrawFromHire],
    ['release', releaseChef],
  ])('ended by %s', (_, endHire) => {
    test('reopens the vacancy', async () => {
      const hire = await createThreeDayHire();

      await endHire(hire);

      expect(await server.getDocument('bookings', hire.booking.id)).toMatchObject({
        status: 'open',
        acceptsApplications: true,
        hiredCount: 0,
      });
    });

    test('cancels only the shifts that have not started', async () => {
      const hire = await createThreeDayHire();
      await startFirstShift(server, hire.booking, hire.chef);
      server.now = Date.parse('2027-01-12T12:00:00Z');

      await endHire(hire);

      expect(await listShiftStatuses(server, hire.chef)).toEqual(['clocked_in', 'cancelled', 'cancelled']);
    });
  });

  test('leaves an ended shift without a clock-in for the dispute', async () => {
    const hire = await createThreeDayHire();
    server.now = Date.parse('2027-01-12T18:00:00Z');

    await releaseChef(hire);

    expect(await listShiftStatuses(server, hire.chef)).toEqual(['scheduled', 'cancelled', 'cancelled']);
  });

  test('passes the withdrawal reason to the client and staff', async () => {
    const recruiter = await createRecruiter(server);
    const hire = await createThreeDayHire();

    await withdrawFromHire(hire);

    const body = expect.stringContaining('I’ve broken my wrist');
    expect(await server.listDocuments('notifications', { title: 'Amara O. has pulled out' })).toMatchObject([
      { userId: hire.client.id, body },
      { userId: recruiter.id, body },
    ]);
  });

  test('tells the chef and staff of a release', async () => {
    const recruiter = await createRecruiter(server);
    const hire = await createThreeDayHire();

    await releaseChef(hire);

    expect(await listNotificationTitles(server, hire.chef)).toContain('You’ve been released');
    expect(await listNotificationTitles(server, recruiter)).toEqual(['Amara O. has been released']);
  });

  test('tells earlier applicants that the job is open again', async () => {
    const hire = await createThreeDayHire();

    await withdrawFromHire(hire);

    expect(await listNotificationTitles(server, hire.otherChef)).toContain('This job is open again');
  });

  test('tells earlier applicants each time that the job reopens', async () => {
    const hire = await createThreeDayHire();
    await withdrawFromHire(hire);

    await withdrawFromHire(await createHiredChef(server, hire.booking));

    expect(
      await server.listDocuments('notifications', {
        userId: hire.otherChef.id,
        title: 'This job is open again',
      }),
    ).toHaveLength(2);
  });

  test('cannot be withdrawn from with a blank reason', async () => {
    await expectRefusal(withdrawFromHire(await createThreeDayHire(), '  '), 'invalid_request');
  });

  test('cannot be withdrawn as a pending application', async () => {
    const { chef, applicationId } = await createThreeDayHire();

    await expectRefusal(
      server.call(withdrawApplicationContract, chef, { applicationId }),
      'application_hired',
    );
  });

  test('cannot be declined', async () => {
    const { client, applicationId } = await createThreeDayHire();

    await expectRefusal(server.call(declineApplicantContract, client, { applicationId }), 'applicant_hired');
  });

  test('cannot be ended after the booking', async () => {
    const hire = await createThreeDayHire();
    server.now = hire.booking.endsAt;

    await expectRefusal(releaseChef(hire), 'booking_finished');
  });

  test('cannot be released after the chef withdrew', async () => {
    const hire = await createThreeDayHire();
    await withdrawFromHire(hire);

    await expectRefusal(releaseChef(hire), 'hire_not_active');
  });
});
