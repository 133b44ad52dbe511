import { toArea } from 'postcode';

import type { PostcodeTable } from '../../functions/src/gateways/types';
import type { AreaPositions } from '../../functions/src/core/postcodes/imported-table';
import { AREA_POSITIONS } from './area-positions';

/** Approximate positions of the postcodes that the test logins, the tests and the README use. */
const UNIT_POSITIONS: AreaPositions = {
  'BS1 4RN': [51.449, -2.597],
  'E2 8AA': [51.531, -0.074],
  'E8 3PH': [51.541, -0.058],
  'HG4 1AA': [54.136, -1.524],
  'M1 1AE': [53.483, -2.231],
  'N16 0AS': [51.562, -0.076],
  'SE1 7PB': [51.503, -0.119],
  'SW11 1TN': [51.464, -0.167],
  'WC1B 3DG': [51.519, -0.127],
  'WC2R 0EZ': [51.511, -0.119],
};

export const standInPostcodeTable: PostcodeTable = {
  findPosition(postcode) {
    const unitPosition = UNIT_POSITIONS[postcode];
    const position = unitPosition ?? AREA_POSITIONS[toArea(postcode) ?? ''];
    if (!position) return Promise.resolve(null);
    return Promise.resolve({
      postcode,
      lat: position[0],
      lng: position[1],
      precision: unitPosition ? 'unit' : 'area',
    });
  },
};
