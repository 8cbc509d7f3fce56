import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { openDatabase } from '../db/database.js';

const pathTo = relative => fileURLToPath(new URL(relative, import.meta.url));
const CACHE = pathTo('../../build/test-databases/');
const MIGRATIONS = pathTo('../db/migrations/');

const currentTemplate = () => {
  const hash = createHash('sha256').update(
    readFileSync(pathTo('../../package.json')),
  );
  for (const name of readdirSync(MIGRATIONS))
    hash.update(readFileSync(join(MIGRATIONS, name)));
  return join(CACHE, hash.digest('hex').slice(0, 12));
};

/** Fills a folder with an empty, migrated embedded database. Making one afresh takes seconds. */
export const copyMigratedFolder = async dataDir => {
  const template = currentTemplate();
  if (!existsSync(template)) {
    await mkdir(CACHE, { recursive: true });
    const draft = await mkdtemp(join(CACHE, 'draft-'));
    await (await openDatabase({ dataDir: draft })).close();
    // Another test file may have got there first.
    await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  }
  await cp(template, dataDir, { recursive: true });
};
