// A backup is gzipped JSON, one value a line:
//   {"format": "wasteops-backup", "version": 1, "takenAt", "migrations": [names]}
//   for each table, {"table", "columns": [names]} and then its rows, as arrays of text or null
//   {"end": true, "rows": count}
import { randomBytes } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline as connect } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { StartupError } from '../StartupError.js';

export const FORMAT = 'wasteops-backup';
export const VERSION = 1;

const NEWLINE = 0x0a;
// Well above the largest photo, in hexadecimal.
const MAX_LINE_BYTES = 128 * 1024 * 1024;

export const damaged = () =>
  new StartupError(
    'This file is not a complete Waste Ops backup. Nothing was restored.',
  );

const syncFolder = async folder => {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
};

/** Writes `text`, an async iterable. An earlier `file` stays until the new one is whole and on the disk. */
export const writeBackupFile = async (file, text) => {
  const partial = `${file}.${randomBytes(4).toString('hex')}.partial`;
  const handle = await open(partial, 'wx', 0o600);
  try {
    await pipeline(
      text,
      createGzip({ level: 1, chunkSize: 256 * 1024 }),
      bytes => handle.writeFile(bytes),
    );
    await handle.sync();
    await handle.close();
    await rename(partial, file);
    await syncFolder(dirname(file));
  } catch (error) {
    await handle.close();
    await rm(partial, { force: true });
    throw error;
  }
};

/** The lines of a backup. `readline` would also break them at U+2028, which users' text may hold. */
export async function* readBackupLines(file) {
  const bytes = connect(
    createReadStream(file),
    createGunzip({ chunkSize: 256 * 1024 }),
    () => {},
  );
  let pieces = [];
  let heldBytes = 0;
  try {
    for await (const chunk of bytes) {
      let start = 0;
      for (let end; (end = chunk.indexOf(NEWLINE, start)) !== -1;) {
        yield Buffer.concat([...pieces, chunk.subarray(start, end)]).toString();
        [pieces, heldBytes, start] = [[], 0, end + 1];
      }
      pieces.push(chunk.subarray(start));
      heldBytes += chunk.length - start;
      if (heldBytes > MAX_LINE_BYTES) throw damaged();
    }
  } catch (error) {
    throw error.code?.startsWith('Z_') ? damaged() : error;
  }
}
