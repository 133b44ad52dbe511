export const MIN_CHEF_COUNT = 1;
export const MAX_CHEF_COUNT = 20;
/** `MAX_BREAK_MINS` allows the gap in a split shift. */
export const MAX_BREAK_MINS = 240;
export const MAX_BOOKING_WEEKS = 26;
export const MAX_BOOKING_DAYS = MAX_BOOKING_WEEKS * 7;
export const MAX_LEAD_DAYS = 365;
export const PERMANENT_LISTING_DAYS = 90;

/** The legal minimum for workers aged 21 and over. The government revises it every April. */
export const NATIONAL_LIVING_WAGE = { ratePence: 1271, effectiveDate: '2026-04-01' };

/** The `ratePence` of a draft whose rate has not been chosen. */
export const NO_RATE_PENCE = 0;
