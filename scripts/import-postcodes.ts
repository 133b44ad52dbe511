/** Builds the postcode table that deploys with the functions. */
import { parseArgs } from 'node:util';

import { reportCommandFailure } from './operator-command';
import { importPostcodeFiles, POSTCODE_DIRECTORY } from './postcodes/import-postcode-files';

const USAGE = 'Usage: npm run postcodes:import -- [--northern-ireland-licence] FILE...';

async function runCommand(): Promise<void> {
  const { values, positionals: filePaths } = parseArgs({
    options: { 'northern-ireland-licence': { type: 'boolean' } },
    allowPositionals: true,
  });
  if (filePaths.length === 0) throw new Error(USAGE);
  const { rowCount, droppedCount, unlicensedCount, areaCount } = await importPostcodeFiles(
    filePaths,
    POSTCODE_DIRECTORY,
    { hasNorthernIrelandLicence: values['northern-ireland-licence'] },
  );
  console.log(`Imported ${rowCount} postcodes in ${areaCount} areas into ${POSTCODE_DIRECTORY}.`);
  console.log(`Dropped ${droppedCount} that are terminated or have no position.`);
  if (unlicensedCount > 0)
    console.log(`Dropped ${unlicensedCount} Northern Ireland units, which need --northern-ireland-licence.`);
}

runCommand().catch(reportCommandFailure);
