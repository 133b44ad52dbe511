import { createChef } from '../../factories/accounts';
import {
  createApplicant,
  createPostedBooking,
  hireApplication,
  submitApplication,
} from '../../factories/hiring';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** Returns `ok` or the refusal reason of each request, in alphabetical order. */
async function listOutcomes(requests) {
  const results = await Promise.allSettled(requests);
  return results
    .map((result) => (result.status === 'fulfilled' ? 'ok' : (result.reason.reason ?? result.reason.message)))
    .sort();
}

test('10 simultaneous hires for one vacancy hire one chef', async () => {
  const { booking } = await createPostedBooking(server);
  const applicants = [];
  while (applicants.length < 10) applicants.push(await createApplicant(server, booking));

  const outcomes = await listOutcomes(
    applicants.map(({ applicationId }) => hireApplication(server, booking, applicationId)),
  );

  expect(outcomes).toEqual([...Array(9).fill('no_vacancy'), 'ok']);
  expect(await server.listDocuments('shifts')).toHaveLength(1);
  expect(await server.getDocument('bookings', booking.id)).toMatchObject({
    hiredCount: 1,
    pendingApplicantCount: 0,
  });
});

test('two clients hiring one chef for the same hours hire the chef once', async () => {
  const { booking: firstBooking } = await createPostedBooking(server);
  const { booking: secondBooking } = await createPostedBooking(server);
  const { chef, applicationId: firstId } = await createApplicant(server, firstBooking);
  const secondId = await submitApplication(server, secondBooking, chef);

  const outcomes = await listOutcomes([
    hireApplication(server, firstBooking, firstId),
    hireApplication(server, secondBooking, secondId),
  ]);

  expect(outcomes).toEqual(['applicant_shift_clash', 'ok']);
  expect(await server.listDocuments('shifts')).toHaveLength(1);
});

test('a double tap on Apply counts one applicant', async () => {
  const { booking } = await createPostedBooking(server);
  const chef = await createChef(server);

  await Promise.all([submitApplication(server, booking, chef), submitApplication(server, booking, chef)]);

  expect(await server.getDocument('bookings', booking.id)).toMatchObject({ pendingApplicantCount: 1 });
});
