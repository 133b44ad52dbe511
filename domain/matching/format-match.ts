/** The text that explains a match to a chef. */
import type { ChefLevel } from '../core/levels';
import { formatPence } from '../core/money';
import { getWorkType } from '../core/work-types';
import type { MatchCriterion, MatchJob, MatchPreferences, MatchResult } from './matching';

const DISTANCE_PRECISION_KM = 0.1;
const PENCE_PER_POUND = 100;
/** Counting jobs stops above this, which bounds the documents read. */
export const MAX_EXACT_JOB_COUNT = 50;

const LEVEL_NOUNS: Record<ChefLevel, string> = {
  commis: 'commis',
  demi: 'demi',
  cdp: 'CDP',
  sous: 'sous chef',
  head: 'head chef',
};

/** Rounds to 0.1 km, except that a distance beyond `radiusKm` never rounds down to it. */
export function formatJobDistance(distanceKm: number, radiusKm: number): string {
  const shownKm = distanceKm > radiusKm ? Math.max(distanceKm, radiusKm + DISTANCE_PRECISION_KM) : distanceKm;
  return `${shownKm.toFixed(1)} km`;
}

/** Returns `£17` or `£17.50`. */
export function formatShortRate(ratePence: number): string {
  return formatPence(ratePence).replace(/\.00$/, '');
}

/** Returns `1 job`, `50 jobs` or `50+ jobs`. */
export function formatJobCount(count: number, singular = 'job', plural = 'jobs'): string {
  const countText = count > MAX_EXACT_JOB_COUNT ? `${MAX_EXACT_JOB_COUNT}+` : String(count);
  return `${countText} ${count === 1 ? singular : plural}`;
}

function describeLevel(jobLevel: ChefLevel, chefLevel: ChefLevel): string {
  const requirement = `Needs a ${LEVEL_NOUNS[jobLevel]}`;
  return jobLevel === chefLevel
    ? `${requirement}, like you`
    : `${requirement}. You’re a ${LEVEL_NOUNS[chefLevel]}`;
}

function describeRate(ratePence: number, minRatePence: number): string {
  const minimumText = `your ${formatShortRate(minRatePence)} minimum`;
  if (ratePence === minRatePence) return `Exactly ${minimumText}`;
  const differenceText = formatPence(Math.abs(ratePence - minRatePence));
  return `${differenceText} ${ratePence > minRatePence ? 'over' : 'under'} ${minimumText}`;
}

/** Explains each criterion with the chef's own values, whether or not it is met. */
export function describeCriteria(
  chef: MatchPreferences,
  job: MatchJob,
  { distanceKm, failedCriteria }: MatchResult,
): Record<MatchCriterion, string> {
  const distanceText = formatJobDistance(distanceKm, chef.radiusKm);
  const [workText, otherWorkText] = job.type === 'perm' ? ['Permanent', 'temp'] : ['Temporary', 'permanent'];
  return {
    level: describeLevel(job.level, chef.level),
    distance: `${distanceText}, ${failedCriteria.includes('distance') ? 'outside' : 'inside'} your ${chef.radiusKm} km`,
    workType: failedCriteria.includes('workType')
      ? `${workText}. You asked for ${otherWorkText}`
      : `${workText}, as you asked`,
    rate: describeRate(job.ratePence, chef.minRatePence),
  };
}

/** Returns a card's label for each criterion that `job` fails. Only an invited job can fail `level` or `distance`. */
export function listDifferences(
  chef: MatchPreferences,
  job: MatchJob,
  { failedCriteria }: MatchResult,
): string[] {
  const differences = [];
  if (failedCriteria.includes('level')) differences.push('Above your level');
  if (failedCriteria.includes('distance')) differences.push(`Outside your ${chef.radiusKm} km`);
  if (failedCriteria.includes('rate')) {
    const shortfallPence = chef.minRatePence - job.ratePence;
    const shortfallText =
      shortfallPence < PENCE_PER_POUND ? `${shortfallPence}p` : formatPence(shortfallPence);
    differences.push(`${shortfallText} under your rate`);
  }
  if (failedCriteria.includes('workType')) {
    differences.push(getWorkType(job.type) === 'perm' ? 'Permanent, not temp' : 'Temp, not permanent');
  }
  return differences;
}
