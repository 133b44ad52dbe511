/** Seed data: a second recruiter, a client with no venue, and a deletion request in each state. */
import { addDays } from '../../domain/core/calendar';
import { DAY_MS } from '../../domain/core/durations';
import { getLondonDate } from '../../domain/core/london-time';
import type { ServerContext } from '../../functions/src/core/context';
import { buildChefProfile, buildClient, buildUser, buildVenue } from '../builders/accounts';
import { buildBooking, buildShift } from '../builders/bookings';
import { saveAccount } from '../builders/save-account';
import { saveChef, saveClient, saveDocuments } from './writers/document-writers';
import { saveHire } from './writers/hire-writer';

/** A chef and a client whose deletion requests are blocked by their `scheduled` shifts. */
async function seedBlockedRequests(context: ServerContext): Promise<void> {
  const { now } = context;
  const chef = buildChefProfile({ id: 'dmitri', fullName: 'Dmitri Volkonsky', receivesJobAlerts: false });
  const client = buildClient({
    id: 'beatrice',
    businessName: 'Thistle & Rye Ltd',
    contactName: 'Beatrice Lowndes',
  });
  const venue = buildVenue({
    id: 'thistle-and-rye',
    clientId: client.id,
    name: 'Thistle & Rye',
    type: 'pub',
    address: '41 Maltings Walk',
  });
  const startDate = addDays(getLondonDate(now), 4);
  const endDate = addDays(startDate, 1);
  const booking = buildBooking(venue, now - 14 * DAY_MS, {
    id: 'thistle-and-rye-cover',
    type: 'long_temp',
    startDate,
    endDate,
    hiredCount: 1,
  });
  const shifts = [startDate, endDate].map((date) => buildShift(booking, chef, { date }));
  await Promise.all([
    saveChef(context, chef, { deletionRequestedAt: now - 9 * DAY_MS }),
    saveClient(context, client, { deletionRequestedAt: now - 2 * DAY_MS }),
    saveDocuments(context, 'venues', [venue]),
    saveHire(context, booking, chef, shifts),
  ]);
}

export async function seedAccounts(context: ServerContext): Promise<void> {
  const { now } = context;
  await Promise.all([
    saveAccount(
      context,
      buildUser({ id: 'noor', role: 'recruiter', phone: null, createdAt: now - 40 * DAY_MS }),
    ),
    saveClient(context, buildClient({ id: 'rhys', businessName: 'Saltings Ltd', contactName: 'Rhys Bevan' })),
    seedBlockedRequests(context),
    saveChef(
      context,
      buildChefProfile({ id: 'isla', fullName: 'Isla MacAllister', receivesJobAlerts: false }),
      {
        deletionRequestedAt: now - 29 * DAY_MS,
      },
    ),
    saveChef(context, buildChefProfile({ id: 'kwame', fullName: 'Kwame Ansah', receivesJobAlerts: false }), {
      deletionRequestedAt: now - 5 * DAY_MS,
      deletionStartedAt: now - DAY_MS,
    }),
  ]);
}
