/** Finds a small change that gives a feed some jobs, with at most four queries of bounded size. */
import type { Booking } from '../../bookings/booking';
import { MAX_RADIUS_KM } from '../../core/limits';
import { WORK_TYPES } from '../../core/work-types';
import {
  evaluateJobs,
  FILTER_EXCLUSIONS,
  selectJobs,
  type Exclusion,
  type FeedCriteria,
  type FeedJob,
} from './feed';
import type { WindowFetcher } from './feed-window';
import { DEFAULT_JOB_FILTERS } from './filters';

const PREFERENCE_RELAXATIONS = ['rate', 'workType', 'distance'] as const;
/** The exclusions that a chef can remove, least costly first: a filter leaves the profile as it is. */
const RELAXATIONS = [...FILTER_EXCLUSIONS, ...PREFERENCE_RELAXATIONS];
export type Relaxation = (typeof RELAXATIONS)[number];

const RADIUS_STEPS_KM = [5, 10, 15, 25, 50, 75, MAX_RADIUS_KM];
const SAMPLE_SIZE = 60;
/** The second sample's radius, as a multiple of the chef's. */
const SAMPLE_RADIUS_FACTOR = 2.5;

/** What a suggestion may change. A chef whose filters already list jobs is offered only `preferences`. */
export type SuggestionScope = 'filtersAndPreferences' | 'preferences';

interface FeedChange {
  relaxations: Relaxation[];
  /** The criteria after the change. */
  criteria: FeedCriteria;
}

export interface FeedSuggestion extends FeedChange {
  jobCount: number;
  /** False when `jobCount` is a lower bound. */
  isCountExact: boolean;
  areAllMatches: boolean;
}

export function changesPreferences({ relaxations }: FeedChange): boolean {
  return PREFERENCE_RELAXATIONS.some((relaxation) => relaxations.includes(relaxation));
}

function roundUpToRadiusStep(distanceKm: number): number {
  return RADIUS_STEPS_KM.find((radiusKm) => radiusKm >= distanceKm) ?? MAX_RADIUS_KM;
}

/** Returns the smallest change that removes every exclusion of `job`. */
function buildChange({ exclusions, ratePence, match }: FeedJob, criteria: FeedCriteria): FeedChange {
  const relaxations = RELAXATIONS.filter((relaxation) => exclusions.includes(relaxation));
  const chef = { ...criteria.chef };
  const filters = { ...criteria.filters };
  if (relaxations.includes('dateFilter')) filters.dates = [];
  if (relaxations.includes('startFilter')) filters.startPeriods = [];
  if (relaxations.includes('levelFilter')) filters.levels = [];
  if (relaxations.includes('rateFilter')) filters.minRatePence = null;
  if (relaxations.includes('workTypeFilter')) filters.workType = null;
  if (relaxations.includes('freeFilter')) filters.isFreeOnly = false;
  if (relaxations.includes('rate')) chef.minRatePence = ratePence;
  if (relaxations.includes('workType')) chef.workTypes = WORK_TYPES;
  if (relaxations.includes('distance')) chef.radiusKm = roundUpToRadiusStep(match.distanceKm);
  return { relaxations, criteria: { ...criteria, chef, filters } };
}

function getCostliestIndex({ relaxations }: FeedChange): number {
  return Math.max(-1, ...relaxations.map((relaxation) => RELAXATIONS.indexOf(relaxation)));
}

function compareChanges(first: FeedChange, second: FeedChange): number {
  return (
    first.relaxations.length - second.relaxations.length ||
    getCostliestIndex(first) - getCostliestIndex(second) ||
    first.criteria.chef.radiusKm - second.criteria.chef.radiusKm ||
    second.criteria.chef.minRatePence - first.criteria.chef.minRatePence
  );
}

function findSmallestChange(
  bookings: Booking[],
  criteria: FeedCriteria,
  scope: SuggestionScope,
): FeedChange | undefined {
  const allowedRelaxations: readonly Exclusion[] =
    scope === 'preferences' ? PREFERENCE_RELAXATIONS : RELAXATIONS;
  return evaluateJobs(bookings, criteria)
    .filter(({ match }) => match.distanceKm <= MAX_RADIUS_KM)
    .filter(({ exclusions }) => exclusions.every((exclusion) => allowedRelaxations.includes(exclusion)))
    .map((job) => buildChange(job, criteria))
    .sort(compareChanges)[0];
}

function fetchBestPaid(criteria: FeedCriteria, fetchWindow: WindowFetcher): Promise<Booking[]> {
  return fetchWindow({ ...criteria, filters: { ...criteria.filters, sortKey: 'rate' } }, SAMPLE_SIZE);
}

/** Samples jobs of any rate and work type within up to three radii, and stops once one relaxation is enough. */
async function sampleBookings(
  criteria: FeedCriteria,
  scope: SuggestionScope,
  fetchWindow: WindowFetcher,
): Promise<Booking[]> {
  const { chef } = criteria;
  const filters =
    scope === 'preferences' ? { ...criteria.filters, isMatchesOnly: false } : DEFAULT_JOB_FILTERS;
  const radiiKm = [chef.radiusKm, roundUpToRadiusStep(chef.radiusKm * SAMPLE_RADIUS_FACTOR), MAX_RADIUS_KM];
  const bookings: Booking[] = [];
  for (const radiusKm of new Set(radiiKm)) {
    const sampleCriteria = { ...criteria, chef: { ...chef, radiusKm }, filters };
    bookings.push(...(await fetchBestPaid(sampleCriteria, fetchWindow)));
    const change = findSmallestChange(bookings, criteria, scope);
    if (change && change.relaxations.length <= 1) break;
  }
  return bookings;
}

/** Returns null when no change would list a job, or when `criteria` already lists one. */
export async function suggestFeedChange(
  criteria: FeedCriteria,
  scope: SuggestionScope,
  fetchWindow: WindowFetcher,
): Promise<FeedSuggestion | null> {
  const sampledBookings = await sampleBookings(criteria, scope, fetchWindow);
  const change = findSmallestChange(sampledBookings, criteria, scope);
  if (!change || change.relaxations.length === 0) return null;
  const countedBookings = await fetchBestPaid(change.criteria, fetchWindow);
  const jobs = selectJobs([...sampledBookings, ...countedBookings], change.criteria);
  return {
    ...change,
    jobCount: jobs.length,
    isCountExact: countedBookings.length < SAMPLE_SIZE,
    areAllMatches: jobs.every(({ match }) => match.isMatch),
  };
}

/** Repeats the suggestion's count at `now`. Returns false if that shows that none of its jobs is still open. */
export async function isSuggestionCurrent(
  suggestion: FeedSuggestion,
  now: number,
  fetchWindow: WindowFetcher,
): Promise<boolean> {
  const criteria = { ...suggestion.criteria, now };
  const bookings = await fetchBestPaid(criteria, fetchWindow);
  return bookings.length === SAMPLE_SIZE || selectJobs(bookings, criteria).length > 0;
}
