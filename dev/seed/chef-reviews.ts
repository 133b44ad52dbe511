/** Seed data: invented reviews of shifts that precede the seeded history. Each profile's totals include them. */
import { DAY_MS } from '../../domain/core/durations';
import type { Rating } from '../../domain/shifts/rating';

const FIRST_REVIEW_AGE_DAYS = 60;
const REVIEW_INTERVAL_DAYS = 11;

const REVIEWS: Pick<Rating, 'chefId' | 'performance' | 'punctuality' | 'comment'>[] = [
  {
    chefId: 'amara',
    performance: 5,
    punctuality: 5,
    comment: 'Ran the grill on a 140-cover Saturday without a single comeback. We’d book her again tomorrow.',
  },
  {
    chefId: 'amara',
    performance: 5,
    punctuality: 4,
    comment: 'Calm on the pass and spot on with allergens.',
  },
  { chefId: 'amara', performance: 5, punctuality: 5, comment: 'Left the section cleaner than she found it.' },
  {
    chefId: 'tomasz',
    performance: 5,
    punctuality: 5,
    comment: 'Broke down two lambs before lunch and still had his section ready first.',
  },
  { chefId: 'tomasz', performance: 4, punctuality: 5, comment: 'Steady, tidy and good with our commis.' },
  { chefId: 'tomasz', performance: 5, punctuality: 4, comment: '' },
  {
    chefId: 'maximilian',
    performance: 5,
    punctuality: 4,
    comment: 'Took over a wedding for 180 at a day’s notice.',
  },
  {
    chefId: 'maximilian',
    performance: 4,
    punctuality: 5,
    comment: 'Well organised, and the brigade liked him.',
  },
];

export function buildEarlierRatings(now: number): Rating[] {
  return REVIEWS.map((review, index) => ({
    ...review,
    id: `earlier-shift-${index}`,
    shiftId: `earlier-shift-${index}`,
    clientId: 'saltmarsh',
    createdAt: now - (FIRST_REVIEW_AGE_DAYS + index * REVIEW_INTERVAL_DAYS) * DAY_MS,
  }));
}
