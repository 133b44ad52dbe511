export interface Position {
  lat: number;
  lng: number;
}

export interface BoundingBox {
  minLat: number;
  maxLat: number;
  minLng: number;
  maxLng: number;
}

const EARTH_RADIUS_KM = 6371;
/** Added to the radius so that floating-point error cannot exclude a point on the circle. */
const BOUNDING_BOX_MARGIN_KM = 0.001;

const convertToRadians = (degrees: number) => (degrees * Math.PI) / 180;
const convertToDegrees = (radians: number) => (radians * 180) / Math.PI;

/** Returns the haversine distance between two positions. */
export function calculateDistanceKm(from: Position, to: Position): number {
  const latTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const lngScale = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, latTerm + lngScale * lngTerm)));
}

/**
 * Returns the smallest box that contains every position within `radiusKm` of `center`.
 * The longitude half-width is the exact spherical one: a fixed km-per-degree factor excludes
 * positions near the circle's edge.
 */
export function calculateBoundingBox(center: Position, radiusKm: number): BoundingBox {
  const angularRadius = (radiusKm + BOUNDING_BOX_MARGIN_KM) / EARTH_RADIUS_KM;
  const latHalfWidth = convertToDegrees(angularRadius);
  const lngHalfWidth = convertToDegrees(
    Math.asin(Math.sin(angularRadius) / Math.cos(convertToRadians(center.lat))),
  );
  return {
    minLat: center.lat - latHalfWidth,
    maxLat: center.lat + latHalfWidth,
    minLng: center.lng - lngHalfWidth,
    maxLng: center.lng + lngHalfWidth,
  };
}
