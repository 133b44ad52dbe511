/** A predeploy step: functions without the postcode table could not geocode any venue or chef. */
import { existsSync } from 'node:fs';

import { POSTCODE_DIRECTORY } from './postcodes/import-postcode-files';

if (!existsSync(POSTCODE_DIRECTORY)) {
  console.error(`${POSTCODE_DIRECTORY} is missing. Run: npm run postcodes:import -- FILE...`);
  process.exitCode = 1;
}
