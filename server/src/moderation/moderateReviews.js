import {runInTransaction} from '../database/runInTransaction.js';
import {InputError} from '../InputError.js';
import {updateReviewStatuses} from '../queries/reviews.js';

/** Sets the status of all reviews in `ids`, or of none when one id is unknown. Returns their count. */
export function moderateReviews({pool, ids, status}) {
  return runInTransaction(pool, async client => {
    const updatedIds = await updateReviewStatuses(client, ids, status);
    const unknownIds = ids.filter(id => !updatedIds.includes(id));
    if (unknownIds.length > 0) {
      throw new InputError(
        `No review has the id ${unknownIds.join(', ')}. Nothing was changed.`,
      );
    }
    return updatedIds.length;
  });
}
