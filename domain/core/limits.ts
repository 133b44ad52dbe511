export const MAX_NAME_LENGTH = 100;
export const MAX_TEXT_LENGTH = 2000;
export const MIN_RATE_PENCE = 1000;
export const MAX_RATE_PENCE = 20_000;
export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 100;
export const MAX_SHIFT_HOURS = 16;
export const MAX_VENUE_COUNT = 50;
/** A Firestore document holds at most 1 MiB. */
const MAX_PHOTO_BYTE_COUNT = 900_000;
export const MAX_PHOTO_BASE64_LENGTH = (MAX_PHOTO_BYTE_COUNT / 3) * 4;
/** A count above this shows as `9+`, so the query behind a badge needs a limit of only 10. */
export const MAX_BADGE_COUNT = 9;
