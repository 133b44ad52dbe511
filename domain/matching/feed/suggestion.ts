/** Finds the smallest change that gives an empty feed some jobs. Every candidate is checked by a real search. */
import { MAX_RADIUS_KM, MIN_RATE_PENCE } from '../../core/limits';
import { WORK_TYPES } from '../../core/work-types';
import { MAX_EXACT_COUNT } from '../match-count';
import type { FeedCriteria, FeedJob } from './feed';

const FILTER_RELAXATIONS = ['dateFilter', 'rateFilter', 'workTypeFilter'] as const;
const PREFERENCE_RELAXATIONS = ['minRate', 'workTypes', 'radius'] as const;
/** In the order in which they are tried. Filters come first, because they leave the profile as it is. */
const RELAXATIONS = [...FILTER_RELAXATIONS, ...PREFERENCE_RELAXATIONS];
export type Relaxation = (typeof RELAXATIONS)[number];

const RADIUS_STEPS_KM = [5, 10, 15, 25, 50, 75];

export type JobSearch = (criteria: FeedCriteria, requiredCount: number) => Promise<FeedJob[]>;

export interface FeedSuggestion extends Pick<FeedCriteria, 'chef' | 'filters'> {
  relaxations: Relaxation[];
  /** Exact up to `MAX_EXACT_COUNT`. */
  jobCount: number;
  areAllMatches: boolean;
}

export function changesPreferences({ relaxations }: FeedSuggestion): boolean {
  return PREFERENCE_RELAXATIONS.some((relaxation) => relaxations.includes(relaxation));
}

function listPossibleRelaxations({ chef, filters }: FeedCriteria): Relaxation[] {
  const isPossible: Record<Relaxation, boolean> = {
    dateFilter: filters.date !== null,
    rateFilter: filters.minRatePence !== null,
    workTypeFilter: filters.workType !== null,
    minRate: filters.isMatchesOnly && chef.minRatePence > MIN_RATE_PENCE,
    workTypes: filters.isMatchesOnly && chef.workTypes.length < WORK_TYPES.length,
    radius: chef.radiusKm < MAX_RADIUS_KM,
  };
  return RELAXATIONS.filter((relaxation) => isPossible[relaxation]);
}

/** Applies each relaxation in full. The rate sort puts the job that needs the smallest rate cut first. */
function relaxCriteria({ chef, filters, now }: FeedCriteria, relaxations: Relaxation[]): FeedCriteria {
  return {
    now,
    chef: {
      ...chef,
      minRatePence: relaxations.includes('minRate') ? MIN_RATE_PENCE : chef.minRatePence,
      workTypes: relaxations.includes('workTypes') ? WORK_TYPES : chef.workTypes,
      radiusKm: relaxations.includes('radius') ? MAX_RADIUS_KM : chef.radiusKm,
    },
    filters: {
      ...filters,
      sortKey: 'rate',
      date: relaxations.includes('dateFilter') ? null : filters.date,
      minRatePence: relaxations.includes('rateFilter') ? null : filters.minRatePence,
      workType: relaxations.includes('workTypeFilter') ? null : filters.workType,
    },
  };
}

/** Lists the non-empty subsets of `items`, shortest first, and in the order of `items` within a length. */
function listSubsets<Item>(items: Item[]): Item[][] {
  return items
    .reduce<Item[][]>((subsets, item) => [...subsets, ...subsets.map((subset) => [...subset, item])], [[]])
    .slice(1)
    .sort((first, second) => first.length - second.length);
}

/** Applies `relaxations` only as far as is needed to find a job. Returns null if they find none. */
async function findSmallestRelaxedCriteria(
  criteria: FeedCriteria,
  relaxations: Relaxation[],
  searchJobs: JobSearch,
): Promise<FeedCriteria | null> {
  const relaxed = relaxCriteria(criteria, relaxations);
  const intermediateRadii = RADIUS_STEPS_KM.filter(
    (radiusKm) => radiusKm > criteria.chef.radiusKm && radiusKm < relaxed.chef.radiusKm,
  );
  for (const radiusKm of [...intermediateRadii, relaxed.chef.radiusKm]) {
    const chef = { ...relaxed.chef, radiusKm };
    const [bestPaidJob] = await searchJobs({ ...relaxed, chef }, 1);
    if (!bestPaidJob) continue;
    const minRatePence = relaxations.includes('minRate') ? bestPaidJob.ratePence : chef.minRatePence;
    return { ...relaxed, chef: { ...chef, minRatePence } };
  }
  return null;
}

/** Returns null when no change of filters or preferences would list a job. */
export async function suggestFeedChange(
  criteria: FeedCriteria,
  searchJobs: JobSearch,
): Promise<FeedSuggestion | null> {
  const possibleRelaxations = listPossibleRelaxations(criteria);
  const reachableJobs = await searchJobs(relaxCriteria(criteria, possibleRelaxations), 1);
  if (reachableJobs.length === 0) return null;

  for (const relaxations of listSubsets(possibleRelaxations)) {
    const relaxed = await findSmallestRelaxedCriteria(criteria, relaxations, searchJobs);
    if (!relaxed) continue;
    const jobs = await searchJobs(relaxed, MAX_EXACT_COUNT + 1);
    return {
      relaxations,
      chef: relaxed.chef,
      filters: { ...relaxed.filters, sortKey: criteria.filters.sortKey },
      jobCount: jobs.length,
      areAllMatches: jobs.every((job) => job.match.isMatch),
    };
  }
  return null;
}
