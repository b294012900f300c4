import {SingleBar} from 'cli-progress';
import {InputError} from '../InputError.js';
import {formatPublication} from '../publishing/publishArtifacts.js';
import {publishMaps} from '../publishing/publishMaps.js';
import {resolveArgumentPath, runCommand} from './runCommand.js';

const LOG_INTERVAL_MS = 10000;

await runCommand(async ({config, pool, args}) => {
  if (args.length > 1) {
    throw new InputError('Usage: npm run publish:maps -- [FILE]');
  }
  const extractPath =
    args.length > 0 ? resolveArgumentPath(args[0]) : undefined;
  console.log(
    extractPath
      ? `Reading ${extractPath}`
      : 'No extract given: drawing overview maps',
  );

  const progressBar = new SingleBar({
    format: `Drawing tiles ${process.stdout.isTTY ? '[{bar}] ' : ''}{percentage}% ({value}/{total})`,
    stream: process.stdout,
    noTTYOutput: true,
    notTTYSchedule: LOG_INTERVAL_MS,
  });
  const results = await publishMaps({
    pool,
    artifactDirectory: config.artifactDirectory,
    extractPath,
    onProgress({renderedCount, totalCount}) {
      if (!progressBar.isActive) {
        progressBar.start(totalCount, 0);
      }
      progressBar.update(renderedCount);
    },
  }).finally(() => progressBar.stop());
  console.log(formatPublication(results));
});
