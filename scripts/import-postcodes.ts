/** `npm run postcodes:import -- FILE...`: builds the postcode table that deploys with the functions. */
import { importPostcodeFiles, POSTCODE_DIRECTORY } from './postcodes/import-postcode-files';

async function runImport(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) throw new Error('Usage: npm run postcodes:import -- FILE...');
  const { rowCount, droppedCount, areaCount } = await importPostcodeFiles(filePaths, POSTCODE_DIRECTORY);
  console.log(`Imported ${rowCount} postcodes in ${areaCount} areas into ${POSTCODE_DIRECTORY}.`);
  console.log(`Dropped ${droppedCount} that are terminated or have no position.`);
}

runImport(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
