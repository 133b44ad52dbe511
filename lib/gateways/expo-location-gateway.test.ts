import * as Location from 'expo-location';

import { requestPosition } from '../request-position';
import { expoLocationGateway } from './expo-location-gateway';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const buildLocation = (accuracy, mocked = false) => ({
  coords: { latitude: 51.5, longitude: 0, accuracy },
  mocked,
});
const buildFoundResult = (accuracyM) => ({ status: 'found', position: { lat: 51.5, lng: 0 }, accuracyM });

/** Returns the result for a position request that takes `durationMs`. */
async function requestSlowPosition(durationMs) {
  Location.getCurrentPositionAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, durationMs, buildLocation(10))),
  );
  const result = requestPosition(expoLocationGateway);
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue(buildLocation(10));
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});
afterEach(() => jest.useRealTimers());

test('reports denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await requestPosition(expoLocationGateway)).toEqual({ status: 'denied' });
});

test('uses GPS when the network location dialog is declined', async () => {
  Location.enableNetworkProviderAsync.mockRejectedValue(new Error('Location settings are unsatisfied'));

  expect(await requestPosition(expoLocationGateway)).toEqual(buildFoundResult(10));
});

test('does not let the position request show the dialog again', async () => {
  await requestPosition(expoLocationGateway);

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: 4,
    mayShowUserSettingsDialog: false,
  });
});

test.each([
  ['a mocked location', buildLocation(10, true)],
  ['a location without an accuracy', buildLocation(null)],
  ['a location with a negative accuracy', buildLocation(-1)],
])('reports %s as unavailable', async (_, location) => {
  Location.getCurrentPositionAsync.mockResolvedValue(location);

  expect(await requestPosition(expoLocationGateway)).toEqual({ status: 'unavailable' });
});

test('returns an approximate location with its accuracy', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(buildLocation(3000));

  expect(await requestPosition(expoLocationGateway)).toEqual(buildFoundResult(3000));
});

test('waits for a position that takes 14 s', async () => {
  expect(await requestSlowPosition(14_000)).toEqual(buildFoundResult(10));
});

test('uses a last known position of at most two minutes after 15 s', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(buildLocation(40));

  expect(await requestSlowPosition(16_000)).toEqual(buildFoundResult(40));
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 120_000 });
});

test.each([
  ['no', null],
  ['a mocked', buildLocation(40, true)],
])('reports a timeout with %s last known position as unavailable', async (_, location) => {
  Location.getLastKnownPositionAsync.mockResolvedValue(location);

  expect(await requestSlowPosition(16_000)).toEqual({ status: 'unavailable' });
});
