import type * as z from 'zod';

import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { CHEF_COUNT_STEP, maskChefCount, MAX_SHOWN_CHEF_COUNT } from '../../../domain/matching/match-count';
import type { MatchCount, matchCountSchema } from '../../../domain/matching/match-count-contracts';
import type { CallerContext } from '../core/context';
import { getCollection, iteratePages, requireData } from '../core/firestore';
import { requireOwner } from '../core/refusal';
import { buildCandidateChefsQuery, isChefAvailable, tallyChefs } from './matching-chefs';

const RATE_INCREASES_PENCE = [0, 100, 200];
const CAPPED_COUNT = MAX_SHOWN_CHEF_COUNT + CHEF_COUNT_STEP;
const PAGE_SIZE = 50;

/** It ignores blocks: a client could block one chef, and learn from the change whether that chef is free. */
export async function countMatchingChefs(
  { venueId, level, schedule, rate }: z.output<typeof matchCountSchema>,
  { db, caller, now }: CallerContext,
): Promise<MatchCount[]> {
  const { clientId, lat, lng } = requireData(await getCollection(db, 'venues').doc(venueId).get());
  requireOwner(clientId, caller);
  const buildJob = (increasePence: number) => ({
    ...schedule,
    level,
    lat,
    lng,
    ratePence: rate + increasePence,
  });
  const bestPaidJob = buildJob(Math.max(...RATE_INCREASES_PENCE));

  const candidates: ChefProfile[] = [];
  const availableChefs: ChefProfile[] = [];
  for await (const page of iteratePages(buildCandidateChefsQuery(db, bestPaidJob), PAGE_SIZE)) {
    const chefs = page.map((document) => document.data());
    candidates.push(...chefs);
    availableChefs.push(...chefs.filter((chef) => isChefAvailable(chef, bestPaidJob, now)));
    // Chefs arrive in order of minimum rate, so from here each count is either complete or capped.
    const { matchingCount, unavailableCount } = tallyChefs(candidates, availableChefs, bestPaidJob);
    if (matchingCount - unavailableCount >= CAPPED_COUNT) break;
  }

  return RATE_INCREASES_PENCE.map(buildJob).map((job) => ({
    ratePence: job.ratePence,
    chefCount: Math.min(maskChefCount(tallyChefs(candidates, availableChefs, job)), CAPPED_COUNT),
  }));
}
