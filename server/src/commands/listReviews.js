import {InputError} from '../InputError.js';
import {formatReview} from '../moderation/formatReview.js';
import {listReviewsByStatus} from '../queries/reviews.js';
import {runCommand} from './runCommand.js';

const STATUSES = ['pending', 'approved', 'rejected'];

await runCommand(async ({pool, args}) => {
  const [status = 'pending'] = args;
  if (args.length > 1 || !STATUSES.includes(status)) {
    throw new InputError(
      `Usage: npm run list:reviews -- [${STATUSES.join('|')}]`,
    );
  }
  const reviews = await listReviewsByStatus(pool, status);
  console.log(reviews.map(formatReview).join('\n\n') || `No ${status} reviews`);
});
