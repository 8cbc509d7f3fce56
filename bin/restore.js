import { restore } from '../server/backup/restore.js';
import { withDatabase } from './withDatabase.js';

export default async (config, { file }) => {
  const { takenAt, rows, skippedTables } = await withDatabase(
    config,
    db => restore(db, file),
    { asItIs: true },
  );
  console.log(`Restored ${rows} rows from the backup taken at ${takenAt}.`);
  for (const table of skippedTables)
    console.warn(`Left out ${table}, which is not a Waste Ops table.`);
};
