/**
 * Every number that a client sees about a chef's home or minimum rate comes from this module. A client
 * can move a venue and change a rate freely, so an exact comparison would reveal both by bisection.
 */
import { calculateDistanceKm, type BoundingBox, type Position } from '../core/geo';
import { evaluateMatch, type MatchJob, type MatchPreferences } from './matching';

const GRID_CELL_KM = 2;
const KM_PER_LAT_DEGREE = 111.19;
const RATE_STEP_PENCE = 100;

/** Returns the 2 km grid cell that contains `position`. Each row has its own width in degrees. */
export function getGridCell({ lat, lng }: Position): BoundingBox {
  const latStep = GRID_CELL_KM / KM_PER_LAT_DEGREE;
  const minLat = Math.floor(lat / latStep) * latStep;
  const lngStep = latStep / Math.cos(((minLat + latStep) * Math.PI) / 180);
  const minLng = Math.floor(lng / lngStep) * lngStep;
  return { minLat, maxLat: minLat + latStep, minLng, maxLng: minLng + lngStep };
}

/** Returns the distance from the centre of the chef's grid cell, in whole kilometres and at least 1. */
export function calculateDisclosedDistanceKm(chef: Position, venue: Position): number {
  const { minLat, maxLat, minLng, maxLng } = getGridCell(chef);
  const center = { lat: (minLat + maxLat) / 2, lng: (minLng + maxLng) / 2 };
  return Math.max(1, Math.round(calculateDistanceKm(center, venue)));
}

/**
 * True when `chef` would match from every corner of their grid cell, with their minimum rate rounded up
 * to a whole pound. It implies `evaluateMatch`, so the query for exact matches returns every such chef.
 */
export function isDisclosedMatch(chef: MatchPreferences, job: MatchJob): boolean {
  const { minLat, maxLat, minLng, maxLng } = getGridCell(chef);
  const minRatePence = Math.ceil(chef.minRatePence / RATE_STEP_PENCE) * RATE_STEP_PENCE;
  return [minLat, maxLat].every((lat) =>
    [minLng, maxLng].every((lng) => evaluateMatch({ ...chef, lat, lng, minRatePence }, job).isMatch),
  );
}
