/** Seed data: an invented client and two chefs whom no other feature uses, with their reports and a block. */
import { addDays } from '../../domain/core/calendar';
import { DAY_MS, MINUTE_MS } from '../../domain/core/durations';
import { getLondonDate } from '../../domain/core/london-time';
import type { SubmitReportRequest } from '../../domain/moderation/contracts';
import { refreshPublicChefProfile } from '../../functions/src/chefs/public-profile';
import type { CallerContext, ServerContext } from '../../functions/src/core/context';
import { getCollection, listData, requireData } from '../../functions/src/core/firestore';
import { blockUser } from '../../functions/src/moderation/blocks';
import { resolveReport } from '../../functions/src/moderation/resolve-report';
import { submitReport } from '../../functions/src/moderation/submit-report';
import { buildChefProfile, buildClient, buildVenue } from '../builders/accounts';
import { buildBooking, buildShift } from '../builders/bookings';
import { saveConversation } from './writers/conversation-writer';
import { saveChef, saveClient, saveDocuments } from './writers/document-writers';
import { saveHire } from './writers/hire-writer';

const YORK = { postcode: 'YO1 7HH', lat: 53.962, lng: -1.082 };
const CLIENT = buildClient({
  id: 'desmond',
  businessName: 'Gilded Stag Inns Ltd',
  contactName: 'Desmond Thorne',
});
const VENUE = buildVenue({
  ...YORK,
  id: 'gilded-stag',
  clientId: CLIENT.id,
  name: 'The Gilded Stag',
  type: 'pub',
  address: '14 Cooper’s Row',
  town: 'York',
});
const REPORTING_CHEF = buildChefProfile({
  ...YORK,
  id: 'odile',
  fullName: 'Odile Marchetti',
  ratingAvg: 1,
  ratingCount: 1,
  ratingScoreTotal: 1,
});
const BLOCKING_CHEF = buildChefProfile({ ...YORK, id: 'marcus', fullName: 'Marcus Adeyemi' });
const THREAD_ID = 'stag-carvery_odile';
const REVIEW_COMMENT = 'Refused to stay on unpaid to deep clean. Lazy. Nobody should hire her.';

async function buildCallerContext(
  context: ServerContext,
  userId: string,
  minutesAgo: number,
): Promise<CallerContext> {
  const caller = requireData(await getCollection(context.db, 'users').doc(userId).get());
  return { ...context, caller, now: context.now - minutesAgo * MINUTE_MS };
}

async function saveHires(context: ServerContext): Promise<void> {
  const hires = [
    { id: 'stag-carvery', chef: REPORTING_CHEF, daysAhead: 60 },
    { id: 'stag-wedding', chef: BLOCKING_CHEF, daysAhead: 62 },
  ];
  for (const { id, chef, daysAhead } of hires) {
    const booking = buildBooking(VENUE, context.now - 5 * DAY_MS, {
      id,
      startDate: addDays(getLondonDate(context.now), daysAhead),
      status: 'filled',
      hiredCount: 1,
      notes: 'No breaks on the day. Hours after 17:30 are cash in hand.',
    });
    await saveHire(context, booking, chef, [buildShift(booking, chef)]);
  }
}

async function saveContent(context: ServerContext): Promise<void> {
  await saveConversation(
    context,
    THREAD_ID,
    [
      ['desmond', 300, 'Are you thick? I said eight.'],
      ['odile', 290, 'The booking says 09:00. I can do 08:00 if you change it in the app.'],
      ['desmond', 130, 'Come at 08:00 and clock in at 09:00.'],
      ['odile', 125, 'Sorry, I need to be paid for the hours I work.'],
      ['desmond', 120, 'Do it, or I’ll make sure you never work in York again.'],
    ],
    { unreadCount: 0 },
  );
  await saveConversation(
    context,
    'stag-wedding_marcus',
    [
      ['desmond', 2000, 'Send me your mobile and we can sort the next one privately.'],
      ['marcus', 1990, 'I’d rather keep it on Hotpass, thanks.'],
    ],
    { unreadCount: 0 },
  );
  const rating = {
    chefId: 'odile',
    clientId: CLIENT.id,
    performance: 1,
    punctuality: 1,
    comment: REVIEW_COMMENT,
  };
  await saveDocuments(context, 'ratings', [
    { ...rating, id: 'stag-earlier', shiftId: 'stag-earlier', createdAt: context.now - 60 * DAY_MS },
  ]);
  await refreshPublicChefProfile(context, 'odile');
}

const REPORTS: [reporterId: string, minutesAgo: number, request: SubmitReportRequest][] = [
  [
    'odile',
    280,
    {
      target: { kind: 'message', threadId: THREAD_ID, messageId: `${THREAD_ID}-0` },
      reason: 'abuse',
      details: '',
    },
  ],
  [
    'odile',
    110,
    {
      target: { kind: 'message', threadId: THREAD_ID, messageId: `${THREAD_ID}-4` },
      reason: 'abuse',
      details: 'He wants an unpaid hour, and now he’s threatening me.',
    },
  ],
  [
    'odile',
    95,
    {
      target: { kind: 'public_review', chefId: 'odile', comment: REVIEW_COMMENT },
      reason: 'misleading',
      details: '',
    },
  ],
  ['marcus', 60, { target: { kind: 'job', bookingId: 'stag-wedding' }, reason: 'safety', details: '' }],
  [
    'desmond',
    20,
    {
      target: { kind: 'person', userId: 'marcus' },
      reason: 'other',
      details: 'He has stopped answering me.',
    },
  ],
];

export async function seedModeration(context: ServerContext): Promise<void> {
  await Promise.all([
    saveClient(context, CLIENT),
    saveDocuments(context, 'venues', [VENUE]),
    saveChef(context, REPORTING_CHEF),
    saveChef(context, BLOCKING_CHEF),
  ]);
  await saveHires(context);
  await saveContent(context);
  await refreshPublicChefProfile(context, 'marcus');
  await blockUser(
    { userId: CLIENT.id, bookingId: 'stag-wedding' },
    await buildCallerContext(context, 'marcus', 58),
  );
  for (const [reporterId, minutesAgo, request] of REPORTS) {
    await submitReport(request, await buildCallerContext(context, reporterId, minutesAgo));
  }

  const oldestReports = await getCollection(context.db, 'reports').orderBy('createdAt').limit(1).get();
  for (const { id } of listData(oldestReports)) {
    await resolveReport(
      { reportId: id, outcome: 'content_removed' },
      await buildCallerContext(context, 'grace', 240),
    );
  }
}
