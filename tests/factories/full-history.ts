/** A chef and a client who have used every feature. It goes through the callables, so it has every field that they write. */
import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { SAMPLE_JPEG_BASE64 } from '../../dev/stand-ins/sample-jpeg';
import { buildBlankValues } from '../../domain/bookings/booking-form-values';
import { getWeekStart } from '../../domain/bookings/schedule';
import { HOUR_MS } from '../../domain/core/durations';
import { getLondonDate } from '../../domain/core/london-time';
import { refreshPublicChefProfile } from '../../functions/src/chefs/public-profile';
import { alertMatchingChefs } from '../../functions/src/matching/alert-matching-chefs';
import { deliverMessage } from '../../functions/src/messages/deliver-message';
import { createRecruiter, createUser } from './accounts';
import { buildBusinessValues, buildVenueValues } from './clients';
import { createPayRun, FIRST_RUN_ID } from './pay';

export const CHEF = { id: 'chef', role: 'chef', email: 'ysolde.q@example.com' };
export const CLIENT = { id: 'client', role: 'client', email: 'zofia.b@example.com' };
export const RECRUITER = { id: 'recruiter' };
const VENUE_ID = '0a000000-0000-4000-8000-000000000001';
export const PASSPORT_ID = '0a000000-0000-4000-8000-000000000002';
const CERTIFICATE_ID = '0a000000-0000-4000-8000-000000000003';

/** Free text that names both parties, as real notes and messages do. */
const FREE_TEXT = 'Ysolde (07700 900987), ask for Zofia at The Medlar Room on 07700 900456.';
const CLOCK_POSITION = { lat: 51.511234, lng: -0.119234 };

const invokeCallableByName = (server, name, caller, request) =>
  server.invokeCallable({ name }, caller, request);

async function signUp(server) {
  await createRecruiter(server, RECRUITER);
  for (const user of [CHEF, CLIENT]) {
    await createUser(server, { ...user, phone: null, hasCompletedSetup: false });
    await invokeCallableByName(server, 'requestCode', null, { email: user.email });
    await server.db
      .doc(`users/${user.id}/pushTokens/phone`)
      .set({ id: 'phone', token: `${user.id}-token`, updatedAt: 1 });
  }
  await invokeCallableByName(server, 'completeClientSetup', CLIENT, {
    business: buildBusinessValues(),
    venues: [
      buildVenueValues({
        id: VENUE_ID,
        pin: { lat: 51.5111, lng: -0.1191 },
        access: { contactName: 'Zofia', contactPhone: '07700 900456', entryInstructions: 'Ask for Zofia' },
      }),
    ],
  });
  const [fullName, level] = ['Ysolde Quennell', 'sous'];
  await invokeCallableByName(server, 'completeChefSetup', CHEF, {
    details: { fullName, phone: '07700 900987' },
    experience: { level, cuisines: ['French'], skills: ['Grill'] },
    preferences: { postcode: 'E8 3PH', radiusKm: 10, minRate: '15', workTypes: ['temp'] },
    rightToWork: { photo: { documentId: PASSPORT_ID, jpegBase64: SAMPLE_JPEG_BASE64 } },
    bankDetails: { accountName: fullName, sortCode: '040004', accountNumber: '00125678' },
  });
  await invokeCallableByName(server, 'uploadDocument', CHEF, {
    kind: 'food_hygiene',
    photo: { documentId: CERTIFICATE_ID, jpegBase64: SAMPLE_JPEG_BASE64 },
  });
  await invokeCallableByName(server, 'approveChef', RECRUITER, {
    chefId: CHEF.id,
    reviewed: await server.getDocument('chefProfiles', CHEF.id),
  });
}

export const BOOKING_IDS = {
  draft: '00000000-0000-4000-8000-000000000001',
  pending: '00000000-0000-4000-8000-000000000002',
  withdrawn: '00000000-0000-4000-8000-000000000003',
  worked: '00000000-0000-4000-8000-000000000004',
};

function buildBookingRequest(server, bookingId, startDate) {
  const values = buildBlankValues({ bookingId, venueId: VENUE_ID }, server.now);
  const schedule = { ...values.schedule, startDate: startDate ?? values.schedule.startDate };
  return {
    ...values,
    schedule,
    rate: '18',
    duties: 'Grill at The Medlar Room',
    notes: 'Ask for Zofia on 07700 900456',
  };
}

async function postAndApply(server, bookingId, startDate) {
  await invokeCallableByName(
    server,
    'postBooking',
    CLIENT,
    buildBookingRequest(server, bookingId, startDate),
  );
  await alertMatchingChefs({ after: await server.getDocument('bookings', bookingId) }, server);
  await invokeCallableByName(server, 'inviteChef', RECRUITER, { bookingId, chefId: CHEF.id });
  await invokeCallableByName(server, 'applyToBooking', CHEF, { bookingId });
  const applicationId = `${bookingId}_${CHEF.id}`;
  const interview = {
    note: FREE_TEXT,
    date: getLondonDate(server.now - HOUR_MS * 24),
    time: '12:00',
    isShortlisted: true,
  };
  await invokeCallableByName(server, 'logInterview', RECRUITER, { applicationId, ...interview });
  return { applicationId };
}

async function sendMessage(server, threadId, sender) {
  const message = {
    senderId: sender.id,
    text: FREE_TEXT,
    shiftId: null,
    outboxId: sender.id,
    sentAt: Timestamp.fromMillis(server.now),
  };
  const messageId = `${threadId}-${sender.id}`;
  await server.db.doc(`threads/${threadId}/messages/${messageId}`).set(message);
  await deliverMessage({ params: { threadId, messageId } }, server);
}

async function workAndRateShift(server, { id: shiftId, startsAt, endsAt }) {
  for (const [kind, occurredAt] of [
    ['clock_in', startsAt],
    ['clock_out', endsAt],
  ]) {
    server.now = occurredAt;
    const event = {
      id: randomUUID(),
      shiftId,
      kind,
      occurredAt,
      sentAt: occurredAt,
      position: CLOCK_POSITION,
    };
    await invokeCallableByName(server, 'recordClockEvent', CHEF, event);
  }
  await invokeCallableByName(server, 'disputeTimesheet', CLIENT, { shiftId, reason: FREE_TEXT });
  await invokeCallableByName(server, 'correctShift', RECRUITER, {
    shiftId,
    clockInAt: startsAt,
    clockOutAt: endsAt,
    breakMins: 60,
    note: FREE_TEXT,
  });
  await invokeCallableByName(server, 'rateShift', CLIENT, {
    shiftId,
    performance: 5,
    punctuality: 4,
    comment: FREE_TEXT,
  });
  await refreshPublicChefProfile(server, CHEF.id);
}

async function settlePay(server, { date }) {
  await createPayRun(
    server,
    { recruiter: RECRUITER },
    { payRunId: FIRST_RUN_ID, weekStart: getWeekStart(date) },
  );
  await invokeCallableByName(server, 'exportPayroll', RECRUITER, { payRunId: FIRST_RUN_ID });
  await invokeCallableByName(server, 'confirmPayroll', RECRUITER, { payRunId: FIRST_RUN_ID });
  const [invoice] = await server.listDocuments('invoices');
  await invokeCallableByName(server, 'payInvoice', CLIENT, { invoiceId: invoice.id });
}

/**
 * Leaves the bookings `worked` (paid and rated), `withdrawn` (hired, then withdrawn), `pending` (applied to)
 * and `draft`, with nothing outstanding. It moves `server.now`, which must start on 11 January 2027.
 */
export async function createFullHistory(server) {
  await signUp(server);
  await server.saveDocument('completions', {
    id: 'chef_knives',
    chefId: CHEF.id,
    moduleId: 'knives',
    completedAt: 1,
  });
  await invokeCallableByName(
    server,
    'saveBookingDraft',
    CLIENT,
    buildBookingRequest(server, BOOKING_IDS.draft),
  );
  await postAndApply(server, BOOKING_IDS.pending, '2027-02-01');

  const withdrawnHire = await postAndApply(server, BOOKING_IDS.withdrawn, '2027-02-02');
  await invokeCallableByName(server, 'hireApplicant', CLIENT, withdrawnHire);
  await invokeCallableByName(server, 'withdrawFromHire', CHEF, { ...withdrawnHire, reason: FREE_TEXT });

  await invokeCallableByName(server, 'hireApplicant', CLIENT, await postAndApply(server, BOOKING_IDS.worked));
  for (const user of [CHEF, CLIENT]) await sendMessage(server, `${BOOKING_IDS.worked}_chef`, user);
  const [shift] = await server.listDocuments('shifts', { bookingId: BOOKING_IDS.worked });
  await workAndRateShift(server, shift);
  await settlePay(server, shift);
}

/** The user talks to support, then asks for deletion. */
export async function requestDeletionAfterSupportChat(server, user) {
  await sendMessage(server, `support_${user.id}`, user);
  await sendMessage(server, `support_${user.id}`, RECRUITER);
  await invokeCallableByName(server, 'requestDeletion', user, {});
}
