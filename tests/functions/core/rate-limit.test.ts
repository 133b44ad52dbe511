import { randomUUID } from 'node:crypto';

import { postBookingContract } from '../../../domain/bookings/contracts';
import { HOUR_MS } from '../../../domain/core/durations';
import { consumeRateLimit } from '../../../functions/src/core/rate-limit';
import { callables } from '../../../functions/src/features';
import { createClientWithVenue } from '../../factories/accounts';
import { buildBookingRequest } from '../../factories/booking-requests';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const LIMIT = { name: 'example', maxCallsPerHour: 1 };

async function createPoster() {
  const { client } = await createClientWithVenue(server, { id: 'venue' });
  return () =>
    server.invokeCallable(postBookingContract, client, buildBookingRequest({ bookingId: randomUUID() }));
}

test('accepts 60 posts in an hour and refuses the next', async () => {
  const postBooking = await createPoster();
  for (let index = 0; index < 60; index += 1) await postBooking();

  await expect(postBooking()).rejects.toMatchObject({ reason: 'rate_limited' });
});

test('accepts at most 60 of 100 simultaneous posts', async () => {
  const postBooking = await createPoster();

  await Promise.allSettled(Array.from({ length: 100 }, postBooking));

  expect((await server.listDocuments('bookings')).length).toBeLessThanOrEqual(60);
});

test('counts each caller separately', async () => {
  await consumeRateLimit(server, LIMIT, 'first');

  await expect(consumeRateLimit(server, LIMIT, 'second')).resolves.toBeUndefined();
});

test('starts a new count in the next hour', async () => {
  await consumeRateLimit(server, LIMIT, 'first');
  server.now += HOUR_MS;

  await expect(consumeRateLimit(server, LIMIT, 'first')).resolves.toBeUndefined();
});

// `requestCode`, `reportAppError` and `saveVenue` apply their limits in their handlers.
test('each callable that can repeatedly fan out or send email has a limit', () => {
  const limitedCallables = callables.filter(({ contract }) => contract.maxCallsPerHour !== undefined);

  expect(limitedCallables.map(({ contract }) => contract.name).sort()).toEqual([
    'applyToBooking',
    'approveTimesheets',
    'blockUser',
    'cancelBooking',
    'cancelShift',
    'contestNoShow',
    'countMatchingChefs',
    'declineApplicant',
    'disputeTimesheet',
    'editBooking',
    'endBooking',
    'exportInvoice',
    'exportStatement',
    'findCover',
    'grantRecruiter',
    'hireApplicant',
    'inviteChef',
    'postBooking',
    'recordClockEvent',
    'rejectChef',
    'releaseChef',
    'reportNoShow',
    'requestDeletion',
    'resolveReport',
    'resubmitProfile',
    'submitReport',
    'suspendUser',
    'unblockUser',
    'updateBankDetails',
    'updateExperience',
    'updateMatchPreferences',
    'updatePersonalDetails',
    'uploadDocument',
    'withdrawApplication',
    'withdrawFromHire',
    'withdrawFromShift',
  ]);
});
