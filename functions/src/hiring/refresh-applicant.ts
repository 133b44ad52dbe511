import { isDeepStrictEqual } from 'node:util';

import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import {
  buildChefCopy,
  buildMatchCopy,
  isApplicationPending,
  PENDING_APPLICATION_STATUSES,
  type Application,
} from '../../../domain/hiring/application';
import { findEligibilityRefusal } from '../../../domain/hiring/eligibility';
import type { ServerContext } from '../core/context';
import { getCollection, iteratePages } from '../core/firestore';
import type { DocumentChange } from '../core/trigger';
import { isCalendarOnlyChange } from '../matching/calendar-change';
import { findPermanentStartDate, readBooking } from './reads';

const PAGE_SIZE = 20;
const MATCH_FIELDS = ['level', 'lat', 'lng', 'radiusKm', 'workTypes', 'minRatePence'] as const;

/** Returns the current values of the fields that a pending application copies from its chef. */
export async function deriveApplicantFields(
  transaction: Transaction,
  context: Pick<ServerContext, 'db' | 'now'>,
  application: Application,
  hasMatchChange = false,
): Promise<Partial<Application>> {
  const { db, now } = context;
  if (!isApplicationPending(application)) return {};
  const chef = (await transaction.get(getCollection(db, 'chefProfiles').doc(application.chefId))).data();
  if (!chef) return {};
  const booking = await readBooking(transaction, context, application.bookingId);
  return {
    ...buildChefCopy(chef, booking.clientId),
    ...(hasMatchChange && application.distanceKm !== null && buildMatchCopy(chef, booking)),
    isChefUnavailable: findEligibilityRefusal({ chef, booking }, now) !== null,
    otherRoleStartDate:
      booking.type === 'perm' ? await findPermanentStartDate(transaction, context, chef.id) : null,
  };
}

function refreshApplication(
  context: ServerContext,
  reference: DocumentReference<Application>,
  hasMatchChange: boolean,
): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const application = (await transaction.get(reference)).data();
    if (!application) return;
    const changes = await deriveApplicantFields(transaction, context, application, hasMatchChange);
    if (!isDeepStrictEqual({ ...application, ...changes }, { ...application }))
      transaction.update(reference, changes);
  });
}

/** Copies the chef's current state to their pending applications. Only `hasMatchChange` recomputes the match. */
export async function refreshApplicant(
  context: ServerContext,
  chefId: string,
  hasMatchChange = false,
): Promise<void> {
  const query = getCollection(context.db, 'applications')
    .where('chefId', '==', chefId)
    .where('status', 'in', PENDING_APPLICATION_STATUSES);
  for await (const page of iteratePages(query, PAGE_SIZE)) {
    // Sequential, because `findPermanentStartDate` queries the chef's applications while each is written.
    for (const { ref } of page) await refreshApplication(context, ref, hasMatchChange);
  }
}

export async function syncApplicant(
  change: DocumentChange<ChefProfile>,
  context: ServerContext,
): Promise<void> {
  const { before, after } = change;
  if (!before || !after || isCalendarOnlyChange(change)) return;
  const hasMatchChange = MATCH_FIELDS.some((field) => !isDeepStrictEqual(before[field], after[field]));
  await refreshApplicant(context, after.id, hasMatchChange);
}
