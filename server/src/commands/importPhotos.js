import {importPhotos} from '../importers/photos/importPhotos.js';
import {InputError} from '../InputError.js';
import {resolveArgumentPath, runCommand} from './runCommand.js';

await runCommand(async ({pool, args}) => {
  if (args.length !== 1) {
    throw new InputError('Usage: npm run import:photos -- DIRECTORY');
  }
  const {photoCount, placeCount, sizeBytes} = await importPhotos({
    pool,
    photoDirectory: resolveArgumentPath(args[0]),
  });
  console.log(
    `Imported ${photoCount} photos of ${placeCount} places, ${sizeBytes.toLocaleString('en')} bytes`,
  );
});
