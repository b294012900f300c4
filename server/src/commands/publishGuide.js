import {formatPublication} from '../publishing/publishArtifacts.js';
import {publishGuide} from '../publishing/publishGuide.js';
import {runCommand} from './runCommand.js';

await runCommand(async ({config, pool}) => {
  const results = await publishGuide({
    pool,
    artifactDirectory: config.artifactDirectory,
  });
  console.log(formatPublication(results));
});
