import fc from 'fast-check';

import { calculateDistanceKm } from '../core/geo';
import { calculateDisclosedDistanceKm, getGridCell, isDisclosedMatch } from './chef-privacy';
import { evaluateMatch } from './matching';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

/** Uniform, unlike `fc.double`, which favours values near zero. */
const createRange = (min, max) =>
  fc.noBias(fc.integer({ min: 1, max: 999_999 })).map((step) => min + ((max - min) * step) / 1_000_000);

/** A chef anywhere in the UK, and a job near enough that the radius and the rate often decide. */
const chefAndJob = fc
  .record({
    lat: createRange(50, 60),
    lng: createRange(-8, 2),
    latOffset: createRange(-0.1, 0.1),
    lngOffset: createRange(-0.15, 0.15),
    radiusKm: fc.integer({ min: 1, max: 15 }),
    minRatePence: fc.integer({ min: 1400, max: 1700 }),
    ratePence: fc.integer({ min: 1500, max: 1800 }),
  })
  .map(({ lat, lng, latOffset, lngOffset, radiusKm, minRatePence, ratePence }) => ({
    chef: { lat, lng, radiusKm, minRatePence, level: 'sous', workTypes: ['temp'] },
    job: { lat: lat + latOffset, lng: lng + lngOffset, ratePence, level: 'cdp', type: 'temp_shift' },
  }));

function moveWithinCell(chef, latFraction, lngFraction) {
  const { minLat, maxLat, minLng, maxLng } = getGridCell(chef);
  return {
    ...chef,
    lat: minLat + (maxLat - minLat) * latFraction,
    lng: minLng + (maxLng - minLng) * lngFraction,
  };
}

test.each([
  ['London', { lat: 51.541, lng: -0.058 }],
  ['Shetland', { lat: 60.155, lng: -1.145 }],
])('a grid cell in %s is 2 km on each side', (_name, position) => {
  const { minLat, maxLat, minLng, maxLng } = getGridCell(position);
  const corner = { lat: minLat, lng: minLng };

  expect(calculateDistanceKm(corner, { lat: maxLat, lng: minLng })).toBeCloseTo(2, 2);
  expect(calculateDistanceKm(corner, { lat: minLat, lng: maxLng })).toBeCloseTo(2, 2);
});

test('moving a chef within their cell changes neither the match nor the distance', () => {
  fc.assert(
    fc.property(
      chefAndJob,
      createRange(0, 1),
      createRange(0, 1),
      ({ chef, job }, latFraction, lngFraction) => {
        const movedChef = moveWithinCell(chef, latFraction, lngFraction);

        expect(isDisclosedMatch(movedChef, job)).toBe(isDisclosedMatch(chef, job));
        expect(calculateDisclosedDistanceKm(movedChef, job)).toBe(calculateDisclosedDistanceKm(chef, job));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('every minimum rate from £15.01 to £16.00 gives the same match', () => {
  fc.assert(
    fc.property(chefAndJob, fc.integer({ min: 1501, max: 1600 }), ({ chef, job }, minRatePence) => {
      expect(isDisclosedMatch({ ...chef, minRatePence }, job)).toBe(
        isDisclosedMatch({ ...chef, minRatePence: 1600 }, job),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a disclosed match is always an exact match', () => {
  const disclosedMatch = chefAndJob.filter(({ chef, job }) => isDisclosedMatch(chef, job));

  fc.assert(
    fc.property(disclosedMatch, ({ chef, job }) => evaluateMatch(chef, job).isMatch),
    PROPERTY_OPTIONS,
  );
});
