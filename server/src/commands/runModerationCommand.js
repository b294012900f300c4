import {InputError} from '../InputError.js';
import {moderateReviews} from '../moderation/moderateReviews.js';
import {runCommand} from './runCommand.js';

/** Gives `status` to the reviews whose ids are the arguments, and prints their count after `resultLabel`. */
export function runModerationCommand({scriptName, status, resultLabel}) {
  return runCommand(async ({pool, args: ids}) => {
    if (ids.length === 0) {
      throw new InputError(`Usage: npm run ${scriptName} -- ID...`);
    }
    const reviewCount = await moderateReviews({pool, ids, status});
    console.log(`${resultLabel}: ${reviewCount}`);
  });
}
