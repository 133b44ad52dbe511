import { declineApplicantContract, withdrawApplicationContract } from '../../../domain/hiring/contracts';
import {
  createApplicant,
  createHire,
  createPostedBooking,
  expectRefusal,
  listNotificationTitles,
} from '../../factories/hiring';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

async function createPendingApplication() {
  const posted = await createPostedBooking(server);
  return { ...posted, ...(await createApplicant(server, posted.booking)) };
}

const withdrawApplication = ({ chef, applicationId }) =>
  server.invokeCallable(withdrawApplicationContract, chef, { applicationId });
const declineApplicant = ({ client, applicationId }) =>
  server.invokeCallable(declineApplicantContract, client, { applicationId });

describe.each([
  ['withdrawApplication', withdrawApplication, 'withdrawn'],
  ['declineApplicant', declineApplicant, 'declined'],
])('%s', (_, closeApplication, expectedStatus) => {
  test(`sets the status to ${expectedStatus}`, async () => {
    const pending = await createPendingApplication();

    await closeApplication(pending);

    expect(await server.getDocument('applications', pending.applicationId)).toMatchObject({
      status: expectedStatus,
    });
  });

  test('subtracts the applicant from the booking’s count', async () => {
    const pending = await createPendingApplication();

    await closeApplication(pending);

    expect(await server.getDocument('bookings', pending.booking.id)).toMatchObject({
      pendingApplicantCount: 0,
    });
  });
});

test('a withdrawal notifies the client', async () => {
  const pending = await createPendingApplication();

  await withdrawApplication(pending);

  expect(await listNotificationTitles(server, pending.client)).toContain('Amara O. is no longer available');
});

test('a decline notifies the chef', async () => {
  const pending = await createPendingApplication();

  await declineApplicant(pending);

  expect(await listNotificationTitles(server, pending.chef)).toEqual(['Not this time']);
});

test('a declined application cannot be withdrawn', async () => {
  const pending = await createPendingApplication();
  await declineApplicant(pending);

  await expectRefusal(withdrawApplication(pending), 'application_closed');
});

test('a withdrawn application cannot be declined', async () => {
  const pending = await createPendingApplication();
  await withdrawApplication(pending);

  await expectRefusal(declineApplicant(pending), 'application_closed');
});

test('a hire cannot be withdrawn as a pending application', async () => {
  await expectRefusal(withdrawApplication(await createHire(server)), 'application_hired');
});

test('a hire cannot be declined', async () => {
  await expectRefusal(declineApplicant(await createHire(server)), 'applicant_hired');
});
