import { buildApplication } from '../../../dev/builders/applications';
import { buildStatement } from '../../../dev/builders/pay';
import { createChef, createClientWithVenue } from '../../factories/accounts';
import { buildBookingRequest } from '../../factories/booking-requests';
import { createBooking } from '../../factories/bookings';
import { buildVenueValues } from '../../factories/clients';
import { buildPayableShift, createInvoice } from '../../factories/pay';
import { createHiredShift } from '../../factories/shifts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ isClearedBeforeEach: false });
const EVENT_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const reason = 'A reason';

/** Each case is `[callable, caller's role, request for a document id, refusal or null for a no-op]`. */
const CASES = [
  ['applyToBooking', 'chef', (bookingId) => ({ bookingId: `draft-${bookingId}` }), 'not_found'],
  ['approveTimesheet', 'client', (shiftId) => ({ shiftId }), 'not_found'],
  ['cancelBooking', 'client', (bookingId) => ({ bookingId }), 'not_found'],
  ['contestNoShow', 'chef', (shiftId) => ({ shiftId, reason }), 'not_found'],
  ['countMatchingChefs', 'client', (venueId) => buildBookingRequest({ venueId }), 'not_found'],
  ['declineApplicant', 'client', (applicationId) => ({ applicationId }), 'not_found'],
  ['deleteBookingDraft', 'client', (bookingId) => ({ bookingId }), null],
  ['disputeTimesheet', 'client', (shiftId) => ({ shiftId, reason }), 'not_found'],
  ['editBooking', 'client', (bookingId) => buildBookingRequest({ bookingId }), 'not_found'],
  ['endBooking', 'client', (bookingId) => ({ bookingId }), 'not_found'],
  ['exportInvoice', 'client', (invoiceId) => ({ invoiceId }), 'not_found'],
  ['exportStatement', 'chef', (statementId) => ({ statementId }), 'not_found'],
  ['findCover', 'client', (shiftId) => ({ shiftId }), 'not_found'],
  ['getVenueAccess', 'chef', (shiftId) => ({ shiftId }), 'not_found'],
  ['hireApplicant', 'client', (applicationId) => ({ applicationId }), 'not_found'],
  ['inviteChef', 'client', (bookingId) => ({ bookingId, chefId: 'chef' }), 'not_found'],
  ['listEarlierChefs', 'client', (bookingId) => ({ bookingId, earlierBookingId: bookingId }), 'not_found'],
  ['payInvoice', 'client', (invoiceId) => ({ invoiceId }), 'not_found'],
  ['postBooking', 'client', (bookingId) => buildBookingRequest({ bookingId }), 'invalid_request'],
  ['postBooking', 'client', (venueId) => buildBookingRequest({ venueId }), 'not_found'],
  [
    'rateShift',
    'client',
    (shiftId) => ({ shiftId, performance: 5, punctuality: 5, comment: '' }),
    'not_found',
  ],
  [
    'recordClockEvent',
    'chef',
    (shiftId) => ({ id: EVENT_ID, shiftId, kind: 'clock_in', occurredAt: 1, sentAt: 1, position: null }),
    'not_found',
  ],
  ['releaseChef', 'client', (applicationId) => ({ applicationId, reason }), 'not_found'],
  ['removeVenue', 'client', (venueId) => ({ venueId }), null],
  ['reportNoShow', 'client', (shiftId) => ({ shiftId }), 'not_found'],
  ['reportRunningLate', 'chef', (shiftId) => ({ shiftId, delayMins: 10 }), 'not_found'],
  ['saveBookingDraft', 'client', (bookingId) => buildBookingRequest({ bookingId }), 'invalid_request'],
  ['saveVenue', 'client', (id) => buildVenueValues({ id }), 'not_found'],
  [
    'submitReport',
    'chef',
    (threadId) => ({
      target: { kind: 'message', threadId, messageId: 'message' },
      reason: 'spam',
      details: '',
    }),
    'not_found',
  ],
  ['withdrawApplication', 'chef', (applicationId) => ({ applicationId }), 'not_found'],
  ['withdrawFromHire', 'chef', (applicationId) => ({ applicationId, reason }), 'not_found'],
  ['withdrawFromShift', 'chef', (shiftId) => ({ shiftId, reason }), 'not_found'],
];

const strangers = {};

// Each collection gets a document with the id `foreign`, which belongs to neither stranger.
beforeAll(async () => {
  const id = 'foreign';
  const parties = await createHiredShift(server, { venue: { id }, booking: { id }, shift: { id } });
  const { booking, chef, client, venue } = parties;
  await createBooking(server, venue, { id: `draft-${id}`, status: 'draft' });
  await server.saveDocument('applications', { ...buildApplication(booking, chef), id });
  await server.saveDocument('payStatements', buildStatement([buildPayableShift(server, parties)], { id }));
  await createInvoice(server, parties, { id });
  await server.saveDocument('threads', { id, kind: 'booking', participantIds: [chef.id, client.id] });
  await server.db.doc(`threads/${id}/messages/message`).set({ senderId: client.id, text: 'Hello' });
  strangers.chef = await createChef(server);
  strangers.client = (await createClientWithVenue(server)).client;
});

test.each(CASES)(
  '%s gives a %s one answer for a missing and a foreign document',
  async (name, role, buildRequest, expectedRefusal) => {
    const getRefusal = (id) =>
      server.invokeCallable({ name }, strangers[role], buildRequest(id)).then(
        () => null,
        (error) => error.reason,
      );

    expect([await getRefusal('missing'), await getRefusal('foreign')]).toEqual([
      expectedRefusal,
      expectedRefusal,
    ]);
  },
);
