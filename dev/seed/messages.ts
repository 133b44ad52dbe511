import { DELETED_CHEF_NAME } from '../../domain/accounts/deletion';
import type { Venue } from '../../domain/accounts/venue';
import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { addDays } from '../../domain/core/calendar';
import { DAY_MS } from '../../domain/core/durations';
import { getLondonDate } from '../../domain/core/london-time';
import { buildBookingThread, getBookingThreadId, getSupportThreadId } from '../../domain/messages/thread';
import type { Shift } from '../../domain/shifts/shift';
import type { ServerContext } from '../../functions/src/core/context';
import { buildBooking, buildShift } from '../builders/bookings';
import { SEED_CHEFS, SEED_VENUES } from './core-accounts';
import { saveConversation } from './writers/conversation-writer';
import { saveDocuments } from './writers/document-writers';
import { saveHire } from './writers/hire-writer';

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

/** The dates are far ahead, so that they overlap no other seeded shift. */
async function saveDistantHire(
  context: ServerContext,
  { id, venue, chef, daysAhead }: { id: string; venue: Venue; chef: ChefProfile; daysAhead: number },
): Promise<Shift> {
  const booking = buildBooking(venue, context.now - 5 * DAY_MS, {
    id,
    startDate: addDays(getLondonDate(context.now), daysAhead),
    shiftStart: '15:00',
    shiftEnd: '23:00',
    ratePence: 2250,
    status: 'filled',
    hiredCount: 1,
  });
  const shift = buildShift(booking, chef);
  await saveHire(context, booking, chef, [shift]);
  return shift;
}

function getThreadId({ bookingId, chefId }: Shift): string {
  return getBookingThreadId(bookingId, chefId);
}

/** The thread that remains after a chef's account is deleted. */
async function saveClosedThread(context: ServerContext): Promise<void> {
  const hiredAt = context.now - 40 * DAY_MS;
  const booking = buildBooking(SEED_VENUES.copperLarder, hiredAt, {
    id: 'closed',
    status: 'completed',
    hiredCount: 1,
  });
  const thread = buildBookingThread(booking, { chefId: 'deleted', chefName: DELETED_CHEF_NAME }, hiredAt);
  await saveDocuments(context, 'bookings', [booking]);
  await saveDocuments(context, 'threads', [
    { ...thread, participantIds: [booking.clientId], hasMessages: true },
  ]);
}

export async function seedMessages(context: ServerContext): Promise<void> {
  const { amara, tomasz, maximilian } = SEED_CHEFS;
  const { copperLarder, marloweHouse } = SEED_VENUES;
  const [dinner, wedding, supperClub, banquet] = await Promise.all([
    saveDistantHire(context, { id: 'private-dinner', venue: copperLarder, chef: amara, daysAhead: 70 }),
    saveDistantHire(context, { id: 'wedding', venue: marloweHouse, chef: amara, daysAhead: 77 }),
    saveDistantHire(context, { id: 'supper-club', venue: copperLarder, chef: tomasz, daysAhead: 72 }),
    saveDistantHire(context, { id: 'awards-banquet', venue: marloweHouse, chef: maximilian, daysAhead: 80 }),
  ]);

  await saveClosedThread(context);
  await saveConversation(
    context,
    getThreadId(dinner),
    [
      [
        'priya',
        DAY_MINUTES + 12,
        'Hi Amara, glad to have you for the private dinner. It’s 60 covers, set menu.',
      ],
      ['amara', DAY_MINUTES + 2, 'Thanks Priya! Which section am I on?'],
      ['priya', DAY_MINUTES, 'Grill. Lamb rump and hispi cabbage.'],
      ['amara', 48, 'Lovely. Any allergies in the party?'],
      ['amara', 47, 'And which door should I use?'],
      ['priya', 6, 'Two coeliacs and one sesame. I’ll have the chart on the pass.'],
      ['priya', 5, 'Green door on Saffron Passage. Ask for Dev.'],
    ],
    { unreadCount: 2 },
  );
  await saveConversation(
    context,
    getThreadId(wedding),
    [
      ['priya', 3 * HOUR_MINUTES, 'We have whites here, so just bring knives and safety shoes.'],
      ['amara', 2 * HOUR_MINUTES, 'Perfect, see you then.'],
    ],
    { unreadCount: 0 },
  );
  await saveConversation(
    context,
    getThreadId(supperClub),
    [['tomasz', 20, 'Could you send the menu over when it’s final?']],
    { unreadCount: 1 },
  );
  await saveConversation(
    context,
    getThreadId(banquet),
    [
      [
        'maximilian',
        35,
        'I’ve drafted a prep plan for 220 covers. Is there a blast chiller, and how many ovens will we have?',
      ],
    ],
    { unreadCount: 0 },
  );

  await saveConversation(
    context,
    getBookingThreadId('called-off', 'amara'),
    [['priya', 6 * DAY_MINUTES, 'So sorry Amara, the party has cancelled on us.']],
    { unreadCount: 0 },
  );

  await saveConversation(
    context,
    getSupportThreadId('amara'),
    [
      [
        'amara',
        5 * HOUR_MINUTES,
        'This one finishes at 23:00, but my last train is 23:05. Can I leave ten minutes early?',
        wedding.id,
      ],
      [
        'grace',
        4 * HOUR_MINUTES,
        'Hi Amara, Grace here. I’ve spoken to the venue and 22:50 is fine. Just clock out as you leave.',
      ],
    ],
    { unreadCount: 0 },
  );
  await saveConversation(
    context,
    getSupportThreadId('priya'),
    [
      ['priya', 2 * DAY_MINUTES, 'Can invoices go to our accountant as well?'],
      ['grace', 2 * DAY_MINUTES - 15, 'They go to your billing email, which you can change under Account.'],
    ],
    { unreadCount: 0 },
  );
  await saveConversation(
    context,
    getSupportThreadId('maximilian'),
    [
      [
        'maximilian',
        90,
        'The venue mentioned a 14:00 start, but the app says 15:00. Which is right?',
        banquet.id,
      ],
    ],
    { unreadCount: 1 },
  );
  await saveConversation(
    context,
    getSupportThreadId('callum'),
    [
      ['callum', 26, 'Hello, I sent my passport photo this morning.'],
      ['callum', 25, 'How long does verification usually take?'],
    ],
    { unreadCount: 2 },
  );
}
