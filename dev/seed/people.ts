/** Seed data: suspended accounts, a locked sign-in, and a chef in each right-to-work state. */
import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { formatExpiryDate } from '../../domain/chefs/right-to-work';
import { buildRejectedSubmission } from '../../domain/chefs/verification';
import { addDays, listDates } from '../../domain/core/calendar';
import { DAY_MS, HOUR_MS } from '../../domain/core/durations';
import { getDayStart, getLondonDate } from '../../domain/core/london-time';
import { getSignInCodeReference } from '../../functions/src/auth/sign-in-codes';
import type { ServerContext } from '../../functions/src/core/context';
import { peopleSearchMigration } from '../../scripts/migrations/accounts';
import { buildChefProfile, buildClient, buildVenue } from '../builders/accounts';
import { buildBooking, buildShift } from '../builders/bookings';
import { saveChef, saveClient, saveDocuments } from './writers/document-writers';
import { saveHire } from './writers/hire-writer';

const CLIENT = buildClient({ id: 'gareth', businessName: 'Fennel & Flint Ltd', contactName: 'Gareth Pugh' });
const VENUE = buildVenue({
  id: 'fennel-and-flint',
  clientId: CLIENT.id,
  name: 'Fennel & Flint',
  type: 'bistro',
});
const LOCKING_FAILURE_COUNT = 20;

/** Hires `chef` for three days from `startDate`. */
async function saveChefWithShifts(
  context: ServerContext,
  chef: ChefProfile,
  startDate: string,
): Promise<void> {
  const endDate = addDays(startDate, 2);
  const booking = buildBooking(VENUE, context.now - 7 * DAY_MS, {
    id: `fennel-${chef.id}`,
    type: 'long_temp',
    startDate,
    endDate,
    hiredCount: 1,
  });
  const shifts = listDates(startDate, endDate).map((date) => buildShift(booking, chef, { date }));
  await saveChef(context, chef);
  await saveHire(context, booking, chef, shifts);
}

function buildRejectedChef(overrides: Partial<ChefProfile>, reason: string): ChefProfile {
  const chef = buildChefProfile({ verification: 'rejected', rejectReason: reason, ...overrides });
  return { ...chef, rejectedSubmission: buildRejectedSubmission(chef, reason) };
}

function seedRightToWork(context: ServerContext): Promise<unknown> {
  const today = getLondonDate(context.now);
  const expiresOn = addDays(today, 12);
  const expiredOn = addDays(today, -2);
  const blurredReason = 'The photo is blurred. Please take it again.';
  const expiringChef = buildChefProfile({
    id: 'ananya',
    fullName: 'Ananya Raghunathan',
    rightToWorkExpiresOn: expiresOn,
    rightToWorkDueAt: getDayStart(expiresOn),
  });
  const expiredChef = buildRejectedChef(
    { id: 'mateo', fullName: 'Mateo Quiñones', rightToWorkExpiresOn: expiredOn },
    `Your right-to-work document expired on ${formatExpiryDate(expiredOn)}.`,
  );
  const chefWithNewDocument = {
    ...buildRejectedChef({ id: 'oluwaseun', fullName: 'Oluwaseun Bankole' }, blurredReason),
    rightToWorkDocumentId: 'second-passport-oluwaseun',
  };
  const resubmittedChef: ChefProfile = {
    ...buildRejectedChef({ id: 'farah', fullName: 'Farah Hadad' }, blurredReason),
    fullName: 'Farah Haddad',
    rightToWorkDocumentId: 'second-passport-farah',
    verification: 'pending',
    rejectReason: null,
    submittedAt: context.now - HOUR_MS,
  };
  return Promise.all([
    saveChefWithShifts(context, expiringChef, expiresOn),
    saveChefWithShifts(context, resubmittedChef, addDays(today, 5)),
    saveChef(context, expiredChef),
    saveChef(context, chefWithNewDocument),
  ]);
}

function seedSuspensions(context: ServerContext): Promise<unknown> {
  const suspendedAt = context.now - 3 * DAY_MS;
  return Promise.all([
    saveChef(
      context,
      buildChefProfile({
        id: 'viktor',
        fullName: 'Viktor Lindqvist',
        isSuspended: true,
        receivesJobAlerts: false,
      }),
      {
        suspension: {
          reason: 'You missed three shifts without telling the venue. Call us to talk it through.',
          suspendedAt,
        },
      },
    ),
    saveClient(
      context,
      buildClient({ id: 'marco', businessName: 'Osteria Nove Ltd', contactName: 'Marco Bellini' }),
      {
        suspension: { reason: 'Two chefs reported unsafe conditions in your kitchen.', suspendedAt },
      },
    ),
  ]);
}

export function lockSignIn(context: ServerContext, email: string): Promise<unknown> {
  const { now } = context;
  return getSignInCodeReference(context, email).set({
    codeHash: null,
    expiresAt: now,
    attemptCount: 0,
    sendTimes: [],
    failureTimes: Array<number>(LOCKING_FAILURE_COUNT).fill(now),
    retainUntil: new Date(now + DAY_MS),
  });
}

export async function seedPeople(context: ServerContext): Promise<void> {
  await Promise.all([
    saveClient(context, CLIENT),
    saveDocuments(context, 'venues', [VENUE]),
    seedRightToWork(context),
    seedSuspensions(context),
    lockSignIn(context, 'mateo@example.com'),
  ]);
}

/** Runs after every step that adds an account. */
export async function seedPeopleSearch(context: ServerContext): Promise<void> {
  await peopleSearchMigration.run(context);
}
