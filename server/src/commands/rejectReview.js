import {InputError} from '../InputError.js';
import {moderateReviews} from '../moderation/moderateReviews.js';
import {runCommand} from './runCommand.js';

await runCommand(async ({pool, args: ids}) => {
  if (ids.length === 0) {
    throw new InputError('Usage: npm run reject:review -- ID...');
  }
  const reviewCount = await moderateReviews({pool, ids, status: 'rejected'});
  console.log(`Rejected reviews: ${reviewCount}`);
});
