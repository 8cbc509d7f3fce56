import * as z from 'zod';
import { StartupError } from '../StartupError.js';
import { damaged, FORMAT, readBackupLines, VERSION } from './backupFile.js';

const BATCH_CHARACTERS = 2_000_000;

const names = z.array(z.string());
const label = z.object({ format: z.literal(FORMAT), version: z.int() });
const heading = z.object({ takenAt: z.string(), migrations: names });
const marker = z.union([
  z.object({ table: z.string(), columns: names.min(1) }),
  z.object({ end: z.literal(true), rows: z.int() }),
]);

export const fromNewerRelease = () =>
  new StartupError(
    'This backup was made by a newer release. Upgrade wasteops to restore it.',
  );

const parseLine = (schema, line) => {
  try {
    return schema.parse(JSON.parse(line));
  } catch {
    throw damaged();
  }
};

/** Gives `{table, columns, rows}` a batch at a time, each row still JSON. Throws unless the file is whole. */
export async function* readBatches(file) {
  const lines = readBackupLines(file);
  await lines.next();
  let section = {};
  let rows = [];
  let characters = 0;
  let count = 0;
  for await (const line of lines) {
    const isRow = line.startsWith('[');
    if (section.end || (isRow && !section.table)) throw damaged();
    if (rows.length > 0 && (!isRow || characters > BATCH_CHARACTERS)) {
      yield { ...section, rows };
      [rows, characters] = [[], 0];
    }
    if (isRow) {
      rows.push(line);
      characters += line.length;
      count += 1;
    } else {
      section = parseLine(marker, line);
    }
  }
  if (!section.end || section.rows !== count) throw damaged();
}

/** When the backup was taken, and the migrations that its tables had. */
export const readHeading = async file => {
  for await (const line of readBackupLines(file)) {
    if (parseLine(label, line).version > VERSION) throw fromNewerRelease();
    return parseLine(heading, line);
  }
  throw damaged();
};
