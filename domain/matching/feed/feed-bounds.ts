import { addDays } from '../../core/calendar';
import { calculateBoundingBox, type BoundingBox } from '../../core/geo';
import { CHEF_LEVELS, getLevelRank } from '../../core/levels';
import { getDayStart, getLondonDate } from '../../core/london-time';
import { BOOKING_TYPES, getWorkType, type BookingType } from '../../core/work-types';
import type { FeedCriteria } from './feed';
import { START_PERIOD_RANGES, START_PERIODS } from './filters';

/** The values of the feed query's filters. */
export interface FeedBounds extends BoundingBox {
  /** Empty when the work type filter excludes every type that the chef asked for. */
  bookingTypes: BookingType[];
  minLevelRank: number;
  maxLevelRank: number;
  minRatePence: number;
  shiftStartFrom: string;
  shiftStartBefore: string;
  nextStartsBefore: number;
  minRelevantUntil: number;
}

/**
 * Returns bounds that contain every listed job within `radiusKm`. A filter with several values becomes
 * the range that spans them, so it adds no disjunction. Time bounds are whole days, so the query stays
 * the same while `now` moves within a day.
 */
export function buildFeedBounds({ chef, filters, now }: FeedCriteria, radiusKm: number): FeedBounds {
  const bookingTypes = BOOKING_TYPES.filter(
    (type) =>
      (filters.workType === null || filters.workType === getWorkType(type)) &&
      (!filters.isMatchesOnly || chef.workTypes.includes(getWorkType(type))),
  );
  const levelRanks = (filters.levels.length > 0 ? filters.levels : CHEF_LEVELS).map(getLevelRank);
  const startPeriods = START_PERIODS.filter((period) => filters.startPeriods.includes(period));
  const dates = [...filters.dates].sort();
  const lastDate = dates.at(-1);
  return {
    ...calculateBoundingBox(chef, radiusKm),
    bookingTypes,
    minLevelRank: Math.min(...levelRanks),
    maxLevelRank: Math.min(Math.max(...levelRanks), getLevelRank(chef.level)),
    minRatePence: Math.max(filters.minRatePence ?? 0, filters.isMatchesOnly ? chef.minRatePence : 0),
    shiftStartFrom: START_PERIOD_RANGES[startPeriods.at(0) ?? 'morning'].from,
    shiftStartBefore: START_PERIOD_RANGES[startPeriods.at(-1) ?? 'evening'].before,
    nextStartsBefore: lastDate === undefined ? Number.MAX_SAFE_INTEGER : getDayStart(addDays(lastDate, 1)),
    minRelevantUntil: getDayStart(dates.at(0) ?? getLondonDate(now)),
  };
}
