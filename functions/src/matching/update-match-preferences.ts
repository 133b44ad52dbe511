import type { MatchPreferenceRequest } from '../../../domain/matching/contracts';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { resolveMatchPreferences } from './resolve-match-preferences';

export async function updateMatchPreferences(
  request: MatchPreferenceRequest,
  context: CallerContext,
): Promise<void> {
  const profileReference = getCollection(context.db, 'chefProfiles').doc(context.caller.id);
  requireData(await profileReference.get());
  await profileReference.update(await resolveMatchPreferences(request, context));
}
