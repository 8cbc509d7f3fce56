import { readdir, readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { StartupError } from '../StartupError.js';

const FOLDER = new URL('./migrations/', import.meta.url);

export const migrationNames = async () => (await readdir(FOLDER)).sort();

/** Applies the missing migrations, all or none. Nodes that start together take turns. */
export const migrate = db =>
  db.asOwner(async tx => {
    await tx.script(`
      select pg_advisory_xact_lock(hashtext('wasteops migrations'));
      create table if not exists migrations (name text primary key)`);
    const applied = await tx.column(sql`select name from migrations`);
    const known = await migrationNames();
    if (applied.some(name => !known.includes(name))) {
      throw new StartupError(
        'This database was written by a newer release. Upgrade wasteops to open it.',
      );
    }
    for (const name of known.filter(each => !applied.includes(each))) {
      await tx.script(await readFile(new URL(name, FOLDER), 'utf8'));
      await tx.run(sql`select secure_new_tables()`);
      await tx.run(sql`insert into migrations values (${name})`);
    }
  });
