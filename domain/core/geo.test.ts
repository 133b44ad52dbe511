import { calculateBoundingBox, calculateDistanceKm } from './geo';

const calculateMetres = (from, to) => calculateDistanceKm(from, to) * 1000;

test('measures from a longitude of zero', () => {
  expect(calculateMetres({ lat: 51.4779, lng: 0 }, { lat: 51.4779, lng: -0.002 })).toBeCloseTo(138.5, 1);
});

test('identical points are 0 apart', () => {
  expect(calculateDistanceKm({ lat: 51.4779, lng: 0 }, { lat: 51.4779, lng: 0 })).toBe(0);
});

test.each([
  [51.5017, 189],
  [51.5019, 211],
])('latitude %d is %d m from latitude 51.5', (lat, expectedMetres) => {
  expect(calculateMetres({ lat: 51.5, lng: -0.12 }, { lat, lng: -0.12 })).toBeCloseTo(expectedMetres, 0);
});

test('the bounding box contains the easternmost point of a 100 km circle in Shetland', () => {
  const center = { lat: 60.15, lng: -1.15 };
  const easternmostPoint = { lat: 60.1623, lng: 0.657 };

  expect(calculateDistanceKm(center, easternmostPoint)).toBeLessThanOrEqual(100);
  expect(calculateBoundingBox(center, 100).maxLng).toBeGreaterThanOrEqual(easternmostPoint.lng);
});
