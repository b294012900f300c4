import {importContent} from '../importers/content/importContent.js';
import {runCommand} from './runCommand.js';

await runCommand(async ({pool}) => {
  const result = await importContent({pool});
  console.log(
    `Imported ${result.townCount} towns, ${result.sightCount} sights, ` +
      `${result.eventCount} events and ${result.practicalFactCount} practical facts`,
  );
  for (const townId of result.demotedTownIds) {
    console.log(
      `Town ${townId} is no longer in towns.yaml, but other data refers to it: ` +
        'it stays as an OSM town, without climate normals',
    );
  }
});
