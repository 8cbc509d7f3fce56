import { existsSync } from 'node:fs';
import { backUp } from '../server/backup/backUp.js';
import { StartupError } from '../server/StartupError.js';
import { withDatabase } from './withDatabase.js';

export default async (config, { file }) => {
  if (!config.databaseUrl && !existsSync(config.dataDir)) {
    throw new StartupError(
      `There is no folder ${config.dataDir}. Set DATABASE_URL or DATA_DIR.`,
    );
  }
  // Not migrated, so a backup taken before an upgrade still suits the old release.
  const rows = await withDatabase(config, db => backUp(db, file), {
    asItIs: true,
  });
  console.log(`Wrote ${rows} rows to ${file}.`);
};
