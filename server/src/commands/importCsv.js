import {importCsv, RESOURCE_TYPES} from '../importers/csv/importCsv.js';
import {InputError} from '../InputError.js';
import {resolveArgumentPath, runCommand} from './runCommand.js';

await runCommand(async ({pool, args}) => {
  if (args.length !== 2) {
    throw new InputError(
      `Usage: npm run import:csv -- ${RESOURCE_TYPES.join('|')} FILE`,
    );
  }
  const [resourceType, filePath] = args;
  const {rowCount} = await importCsv({
    pool,
    resourceType,
    filePath: resolveArgumentPath(filePath),
  });
  console.log(`Imported ${resourceType}. Rows: ${rowCount}`);
});
