import type * as z from 'zod';

import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { maskChefCount, MAX_EXACT_COUNT } from '../../../domain/matching/match-count';
import type { MatchCount, matchCountSchema } from '../../../domain/matching/match-count-contracts';
import { evaluateMatch } from '../../../domain/matching/matching';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { requireOwner } from '../core/refusal';
import { iterateMatchingChefs } from './matching-chefs';

const RATE_INCREASES_PENCE = [0, 100, 200];
/** Enough candidates that one page usually holds 51 matches. */
const PAGE_SIZE = 70;

export async function countMatchingChefs(
  { venueId, level, type, rate }: z.output<typeof matchCountSchema>,
  { db, caller }: CallerContext,
): Promise<MatchCount[]> {
  const { clientId, lat, lng } = requireData(await getCollection(db, 'venues').doc(venueId).get());
  requireOwner(clientId, caller);
  const buildJob = (increasePence: number) => ({ level, type, lat, lng, ratePence: rate + increasePence });

  // Chefs arrive in order of minimum rate, so the first 51 at the highest rate decide all three counts.
  const chefs: ChefProfile[] = [];
  for await (const page of iterateMatchingChefs(db, buildJob(Math.max(...RATE_INCREASES_PENCE)), PAGE_SIZE)) {
    chefs.push(...page);
    if (chefs.length > MAX_EXACT_COUNT) break;
  }

  return RATE_INCREASES_PENCE.map(buildJob).map((job) => {
    const matchCount = chefs.filter((chef) => evaluateMatch(chef, job).isMatch).length;
    return { ratePence: job.ratePence, chefCount: maskChefCount(Math.min(matchCount, MAX_EXACT_COUNT + 1)) };
  });
}
