import {CATEGORIES} from '../categories.js';
import {importOsm} from '../importers/osm/importOsm.js';
import {InputError} from '../InputError.js';
import {resolveArgumentPath, runCommand} from './runCommand.js';

await runCommand(async ({pool, args}) => {
  if (args.length !== 1) {
    throw new InputError('Usage: npm run import:osm -- FILE');
  }
  const {placeCount, addedCount, removedCount, townCount, countsByCategory} =
    await importOsm({pool, filePath: resolveArgumentPath(args[0])});
  console.log(
    `Imported ${placeCount} places (${addedCount} added, ${removedCount} removed) ` +
      `and ${townCount} towns beyond the editorial ones`,
  );
  for (const category of CATEGORIES) {
    console.log(`  ${category}: ${countsByCategory[category] ?? 0}`);
  }
});
