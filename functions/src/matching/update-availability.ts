import { getLondonDate } from '../../../domain/core/london-time';
import { normalizeAvailability } from '../../../domain/matching/availability';
import type { AvailabilityValues } from '../../../domain/matching/availability-contracts';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';

export async function updateAvailability(
  { availability, alertPreference }: AvailabilityValues,
  { db, caller, now }: CallerContext,
): Promise<void> {
  const profileReference = getCollection(db, 'chefProfiles').doc(caller.id);
  requireData(await profileReference.get());
  await profileReference.update({
    availability: normalizeAvailability(availability, getLondonDate(now)),
    alertPreference,
  });
}
