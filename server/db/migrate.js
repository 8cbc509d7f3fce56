import { readdir, readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { StartupError } from '../StartupError.js';

const FOLDER = new URL('./migrations/', import.meta.url);

export const migrationNames = async () => (await readdir(FOLDER)).sort();

/** The names of the migrations applied so far. Nodes that start together take turns here. */
export const lockMigrations = async tx => {
  await tx.script(`
    select pg_advisory_xact_lock(hashtext('wasteops migrations'));
    create table if not exists migrations (name text primary key)`);
  return tx.column(sql`select name from migrations`);
};

/** Applies those of `names` that the database lacks. */
export const applyMigrations = async (tx, names) => {
  const applied = await lockMigrations(tx);
  if (applied.some(name => !names.includes(name))) {
    throw new StartupError(
      'This database was written by a newer release. Upgrade wasteops to open it.',
    );
  }
  for (const name of names.filter(each => !applied.includes(each))) {
    await tx.script(await readFile(new URL(name, FOLDER), 'utf8'));
    await tx.run(sql`select secure_new_tables()`);
    await tx.run(sql`insert into migrations values (${name})`);
  }
};

/** Applies the missing migrations, all or none. */
export const migrate = async db => {
  const names = await migrationNames();
  await db.asOwner(tx => applyMigrations(tx, names));
};
