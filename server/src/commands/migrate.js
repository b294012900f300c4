import {runMigrations} from '../database/runMigrations.js';
import {runCommand} from './runCommand.js';

await runCommand(async ({pool}) => {
  const migrationNames = await runMigrations(pool);
  console.log(
    migrationNames.length > 0
      ? `Applied ${migrationNames.join(', ')}`
      : 'The schema is up to date',
  );
});
