/** Randomly varied bookings and chefs, for the seed data and the matching benchmark. */
import type { Venue } from '../../domain/accounts/venue';
import type { Booking } from '../../domain/bookings/booking';
import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { addDays } from '../../domain/core/calendar';
import type { ChefLevel } from '../../domain/core/levels';
import { getLondonDate } from '../../domain/core/london-time';
import type { WorkType } from '../../domain/core/work-types';
import type { SeededRandom } from '../random';
import { buildChefProfile } from './accounts';
import { buildBooking } from './bookings';

/** An entry's probability is proportional to its number of occurrences. */
const LEVELS: ChefLevel[] = ['commis', 'commis', 'demi', 'demi', 'cdp', 'cdp', 'cdp', 'sous', 'sous', 'head'];
const WORK_TYPE_CHOICES: WorkType[][] = [['temp'], ['temp'], ['temp', 'perm'], ['temp', 'perm'], ['perm']];

const BASE_RATES_PENCE: Record<ChefLevel, number> = {
  commis: 1350,
  demi: 1500,
  cdp: 1700,
  sous: 2000,
  head: 2500,
};
const RATE_STEP_PENCE = 50;

const SERVICES = [
  {
    shiftStart: '07:00',
    shiftEnd: '15:30',
    duties: 'Breakfast and lunch. Eggs to order, then prep for dinner.',
  },
  { shiftStart: '09:00', shiftEnd: '17:30', duties: 'Larder section. Prep and a lunch of about 60 covers.' },
  { shiftStart: '12:00', shiftEnd: '20:00', duties: 'Sauce and garnish, from a short seasonal menu.' },
  {
    shiftStart: '17:00',
    shiftEnd: '23:30',
    duties: 'Grill section. Dinner for about 90 covers. Prep is done.',
  },
  {
    shiftStart: '16:00',
    shiftEnd: '00:30',
    duties: 'Plating for a private dinner, then close down.',
    endsNextDay: true,
  },
];
const DRESS_CODES = [
  'Whites and safety shoes. Bring your own knives.',
  'Black jacket and safety shoes. Aprons provided.',
];

/** 70% are single shifts, 20% are long-term and 10% are permanent. */
function pickSchedule(random: SeededRandom, startDate: string): Partial<Booking> {
  const fraction = random.nextFraction();
  if (fraction < 0.7) return { type: 'temp_shift', startDate };
  if (fraction >= 0.9) return { type: 'perm', startDate };
  const endDate = addDays(startDate, random.nextInteger(7, 28));
  const workingWeekdays = random.pickItem([
    [1, 2, 3, 4, 5],
    [3, 4, 5, 6, 7],
    [5, 6, 7],
  ]);
  return { type: 'long_temp', startDate, endDate, workingWeekdays };
}

/** Builds an open booking that starts 1–28 days after `now`. */
export function buildRandomBooking(
  random: SeededRandom,
  venue: Venue,
  now: number,
  overrides: Partial<Booking>,
): Booking {
  const level = random.pickItem(LEVELS);
  const dayOffset = random.nextInteger(1, 28);
  return buildBooking(venue, now, {
    level,
    ratePence: BASE_RATES_PENCE[level] + random.nextInteger(0, 10) * RATE_STEP_PENCE,
    chefsNeeded: random.pickItem([1, 1, 1, 2, 3]),
    urgent: dayOffset <= 3 && random.nextFraction() < 0.5,
    dressCode: random.pickItem(DRESS_CODES),
    ...random.pickItem(SERVICES),
    ...pickSchedule(random, addDays(getLondonDate(now), dayOffset)),
    ...overrides,
  });
}

/** Builds a verified chef whose minimum rate is near the base rate of their level. */
export function buildRandomChef(random: SeededRandom, overrides: Partial<ChefProfile>): ChefProfile {
  const level = random.pickItem(LEVELS);
  return buildChefProfile({
    level,
    minRatePence: BASE_RATES_PENCE[level] + random.nextInteger(-6, 2) * RATE_STEP_PENCE,
    workTypes: random.pickItem(WORK_TYPE_CHOICES),
    ...overrides,
  });
}
