import type { ChefProfile } from './chef-profile';

/** Returns false when `date` (`YYYY-MM-DD`) is after the expiry date of the chef's right to work. */
export function hasRightToWorkOn(
  { rightToWorkExpiresOn }: Pick<ChefProfile, 'rightToWorkExpiresOn'>,
  date: string,
): boolean {
  return !rightToWorkExpiresOn || date <= rightToWorkExpiresOn;
}
