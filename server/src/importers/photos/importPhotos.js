import {existsSync, realpathSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {runInTransaction} from '../../database/runInTransaction.js';
import {InputError} from '../../InputError.js';
import {listPhotoPlaceIds, replacePhotos} from '../../queries/photos.js';
import {sanitizeLine} from '../../sanitizeText.js';
import {createLineCell} from '../csv/cells.js';
import {quoteValue, RowError} from '../csv/rowErrors.js';
import {readCsvFile} from '../csv/readCsvFile.js';
import {resizePhoto} from './resizePhoto.js';

const MAX_CREDIT_LENGTH = 200;

function isInDirectory(directory, filePath) {
  const relativePath = path.relative(directory, filePath);
  return (
    relativePath.split(path.sep)[0] !== '..' && !path.isAbsolute(relativePath)
  );
}

/** Returns why `fileName` cannot be read from `photoDirectory`, or null. */
function findFileError(photoDirectory, fileName) {
  const filePath = path.resolve(photoDirectory, fileName);
  if (!isInDirectory(photoDirectory, filePath)) {
    return 'the path leaves the photo directory';
  }
  if (!existsSync(filePath)) {
    return 'the file does not exist';
  }
  return isInDirectory(realpathSync(photoDirectory), realpathSync(filePath))
    ? null
    : 'a symbolic link leaves the photo directory';
}

function createRowSchema(photoDirectory, placeIds) {
  return z.object({
    file: z.string().superRefine((fileName, context) => {
      const message = findFileError(photoDirectory, fileName);
      if (message) {
        context.addIssue(message);
      }
    }),
    place_id: z
      .string()
      .refine(
        placeId => placeIds.has(placeId),
        'unknown place. Run import:content and import:osm first.',
      ),
    author: createLineCell(MAX_CREDIT_LENGTH),
    licence: createLineCell(MAX_CREDIT_LENGTH),
    // For the operator's own records; neither is stored.
    subject: z.string().optional(),
    source: z.string().optional(),
  });
}

async function convertRow(photoDirectory, {rowNumber, values}, sortIndex) {
  const {image, thumbnail} = await resizePhoto(
    path.resolve(photoDirectory, values.file),
  ).catch(error => {
    const reason = `${quoteValue(values.file)}: not a readable image (${sanitizeLine(error.message)})`;
    throw new RowError({rowNumber, column: 'file', reason});
  });
  return {
    // The operator's file name could be unsafe in a zip entry or a file URI.
    fileName: `${values.place_id}-${sortIndex + 1}.jpg`,
    placeId: values.place_id,
    sortIndex,
    author: values.author,
    licence: values.licence,
    image,
    thumbnail,
  };
}

/**
 * Replaces all photos with those that `photoDirectory`/photos.csv lists, or
 * changes nothing. The first row of a place is its cover.
 *
 * @returns {Promise<{photoCount: number, placeCount: number, sizeBytes: number}>}
 */
export async function importPhotos({pool, photoDirectory}) {
  const placeIds = new Set(await listPhotoPlaceIds(pool));
  const rows = await readCsvFile(
    path.join(photoDirectory, 'photos.csv'),
    createRowSchema(photoDirectory, placeIds),
  );
  if (rows.length === 0) {
    throw new InputError('photos.csv has no rows below its header');
  }

  const photos = [];
  for (const row of rows) {
    const sortIndex = photos.filter(
      photo => photo.placeId === row.values.place_id,
    ).length;
    photos.push(await convertRow(photoDirectory, row, sortIndex));
  }
  await runInTransaction(pool, client => replacePhotos(client, photos));

  return {
    photoCount: photos.length,
    placeCount: new Set(photos.map(photo => photo.placeId)).size,
    sizeBytes: photos.reduce(
      (sum, {image, thumbnail}) => sum + image.length + thumbnail.length,
      0,
    ),
  };
}
