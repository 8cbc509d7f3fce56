import { sql } from 'kysely';
import { StartupError } from '../StartupError.js';
import { FORMAT, VERSION, writeBackupFile } from './backupFile.js';
import { listTables, prepareSession } from './catalogue.js';

const ROWS_AT_ONCE = 2000;
const PHOTOS_AT_ONCE = 8;

const line = value => `${JSON.stringify(value)}\n`;

async function* pagesOf(tx, { name, columns }) {
  const values = columns.map(column => sql`${sql.id(column.name)}::text`);
  const size = columns.some(column => column.type === 'bytea')
    ? PHOTOS_AT_ONCE
    : ROWS_AT_ONCE;
  await tx.run(
    sql`declare dump no scroll cursor for
      select array_to_json(array[${sql.join(values)}])::text from ${sql.id(name)}`,
    { replan: true },
  );
  for (;;) {
    const page = await tx.column(sql`fetch ${sql.lit(size)} from dump`, {
      replan: true,
    });
    if (page.length === 0) break;
    yield page;
  }
  await tx.script('close dump');
}

/** Streams one snapshot of the database to `file`, and gives the number of rows. */
export const backUp = (db, file) =>
  db.asOwner(async tx => {
    await tx.script(
      'set transaction isolation level repeatable read, read only',
    );
    await prepareSession(tx);
    const tables = await listTables(tx);
    if (!tables.some(table => table.name === 'organisations')) {
      throw new StartupError(
        'There is no Waste Ops data here. Check DATABASE_URL or DATA_DIR.',
      );
    }
    let rows = 0;
    async function* text() {
      yield line({
        format: FORMAT,
        version: VERSION,
        takenAt: db.clock(),
        migrations: await tx.column(sql`select name from migrations`),
      });
      for (const table of tables) {
        yield line({
          table: table.name,
          columns: table.columns.map(column => column.name),
        });
        for await (const page of pagesOf(tx, table)) {
          rows += page.length;
          yield `${page.join('\n')}\n`;
        }
      }
      yield line({ end: true, rows });
    }
    await writeBackupFile(file, text());
    return rows;
  });
