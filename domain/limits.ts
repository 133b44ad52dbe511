export const MAX_NAME_LENGTH = 100;
export const MAX_TEXT_LENGTH = 2000;
export const MIN_RATE_PENCE = 1000;
export const MAX_RATE_PENCE = 20_000;
export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 100;
export const MAX_SHIFT_HOURS = 16;
