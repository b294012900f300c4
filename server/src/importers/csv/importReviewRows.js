import {
  getReviewPlaceIds,
  listFoodPlaceIds,
  upsertImportedReviews,
} from '../../queries/reviews.js';
import {getLocalDate} from '../../time.js';
import {
  createLineCell,
  createNumberCell,
  createTextCell,
  placeIdCell,
  priceLevelCell,
  slugCell,
} from './cells.js';
import {mapRows, RowError} from './rowErrors.js';
import {timestampCell} from './dateCells.js';
import {createUniquenessCheck, deriveId} from './rowChecks.js';

export const REVIEW_COLUMNS = {
  id: slugCell.optional(),
  place_id: placeIdCell,
  score: createNumberCell({min: 1, max: 10, isInteger: true}),
  price_level: priceLevelCell.optional(),
  text: createTextCell(1000).default(''),
  author: createLineCell(5).default(''),
  created_at: timestampCell,
};

function getCreationDate(values) {
  return values.created_at.split(' ')[0];
}

// The key has no time of day, which a spreadsheet may drop when it saves the file again.
function getReviewId(values) {
  const {place_id: placeId, author, text, score} = values;
  const keyValues = [placeId, getCreationDate(values), author, text, score];
  return values.id ?? deriveId('review', keyValues);
}

/** Stores the rows as approved reviews. */
export async function importReviewRows({client, rows, now}) {
  const today = getLocalDate(now);
  const foodPlaceIds = new Set(await listFoodPlaceIds(client));
  const storedPlaceIds = await getReviewPlaceIds(
    client,
    rows.map(row => getReviewId(row.values)),
  );
  const assertUnique = createUniquenessCheck(
    'id',
    'Keep one of them, or give them different ids.',
  );

  const records = mapRows(rows, ({rowNumber, values}) => {
    const id = getReviewId(values);
    const storedPlaceId = storedPlaceIds.get(id);
    if (storedPlaceId && storedPlaceId !== values.place_id) {
      const reason = `${id} is the id of a review of ${storedPlaceId}`;
      throw new RowError({rowNumber, column: 'id', reason});
    }
    // A stored review outlives its place, so its file stays importable.
    if (!storedPlaceId && !foodPlaceIds.has(values.place_id)) {
      const reason = `no listed food place has the id ${values.place_id}`;
      throw new RowError({rowNumber, column: 'place_id', reason});
    }
    if (getCreationDate(values) > today) {
      const reason = `${getCreationDate(values)} is in the future`;
      throw new RowError({rowNumber, column: 'created_at', reason});
    }
    assertUnique(rowNumber, id);
    return {...values, id};
  });
  await upsertImportedReviews(client, records);
}
