import type { PostcodeTable } from '../../functions/src/gateways/types';

const UNIT_POSITIONS: Record<string, [number, number]> = {
  'WC2R 0EZ': [51.511, -0.119],
  'E8 3PH': [51.541, -0.058],
  'M1 1AE': [53.483, -2.231],
};

export const standInPostcodeTable: PostcodeTable = {
  findPosition(postcode) {
    const position = UNIT_POSITIONS[postcode];
    return Promise.resolve(
      position ? { postcode, lat: position[0], lng: position[1], precision: 'unit' } : null,
    );
  },
};
