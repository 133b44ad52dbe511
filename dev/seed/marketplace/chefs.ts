import type { Venue } from '../../../domain/accounts/venue';
import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { buildRandomChef } from '../../builders/marketplace';
import type { SeededRandom } from '../../random';

const FIRST_NAMES = [
  'Aisha',
  'Ben',
  'Carmen',
  'Dev',
  'Elif',
  'Finn',
  'Giulia',
  'Hugo',
  'Ines',
  'Jonah',
  'Kemi',
];
const LAST_NAMES = [
  'Abara',
  'Brennan',
  'Costa',
  'Dhillon',
  'Evans',
  'Farouk',
  'Gallagher',
  'Huang',
  'Ivanova',
  'Jensen',
];

/** Builds `chefCount` verified chefs who live in the neighbourhoods of `venues`. */
export function buildLocalChefs(
  random: SeededRandom,
  venues: Venue[],
  idPrefix: string,
  chefCount: number,
): ChefProfile[] {
  return Array.from({ length: chefCount }, (_, index) => {
    const { postcode, lat, lng } = random.pickItem(venues);
    return buildRandomChef(random, {
      id: `${idPrefix}-chef-${index}`,
      fullName: `${random.pickItem(FIRST_NAMES)} ${random.pickItem(LAST_NAMES)}`,
      radiusKm: random.pickItem([10, 15, 20, 25]),
      postcode,
      lat,
      lng,
    });
  });
}
