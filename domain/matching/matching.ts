import { calculateDistanceKm, type Position } from '../core/geo';
import { getLevelRank, type ChefLevel } from '../core/levels';
import { getWorkType, type BookingType, type WorkType } from '../core/work-types';

export const MATCH_CRITERIA = ['level', 'distance', 'workType', 'rate'] as const;
export type MatchCriterion = (typeof MATCH_CRITERIA)[number];

export interface MatchPreferences extends Position {
  level: ChefLevel;
  radiusKm: number;
  workTypes: readonly WorkType[];
  minRatePence: number;
}

export interface MatchJob extends Position {
  level: ChefLevel;
  type: BookingType;
  ratePence: number;
}

export interface MatchResult {
  isMatch: boolean;
  distanceKm: number;
  failedCriteria: MatchCriterion[];
}

/** Every limit is inclusive, and the unrounded distance decides. */
export function evaluateMatch(chef: MatchPreferences, job: MatchJob): MatchResult {
  const distanceKm = calculateDistanceKm(chef, job);
  const isMet: Record<MatchCriterion, boolean> = {
    level: getLevelRank(chef.level) >= getLevelRank(job.level),
    distance: distanceKm <= chef.radiusKm,
    workType: chef.workTypes.includes(getWorkType(job.type)),
    rate: job.ratePence >= chef.minRatePence,
  };
  const failedCriteria = MATCH_CRITERIA.filter((criterion) => !isMet[criterion]);
  return { isMatch: failedCriteria.length === 0, distanceKm, failedCriteria };
}
