import { describeShiftFlags } from './format-shift';

test.each([
  [200, 2000, ['Clocked out about 2 km from the venue']],
  [300, 2000, ['Clocked in about 300 m from the venue', 'Clocked out about 2 km from the venue']],
  [200, 50, ['Clocked in about 200 m from the venue']],
  [200, 200, ['Clocked in or out about 200 m from the venue']],
])(
  'distances of %d m and %d m from a 200 m geofence give %j',
  (clockInDistanceM, clockOutDistanceM, expected) => {
    const shift = { flags: ['outside_geofence'], geofenceM: 200, clockInAt: 1, clockOutAt: 2 };

    const descriptions = describeShiftFlags({ ...shift, clockInDistanceM, clockOutDistanceM });

    expect(descriptions.map((text) => text.replaceAll('\u00a0', ' '))).toEqual(expected);
  },
);
