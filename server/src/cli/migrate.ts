import { readDatabaseUrl } from '../config';
import { runMigrations } from '../db/runMigrations';
import { runCommand } from '../runCommand';

await runCommand(async () => {
  const migrationNames = await runMigrations(readDatabaseUrl(process.env));
  console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}` : 'No pending migrations');
});
