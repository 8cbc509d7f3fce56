import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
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

// PostgreSQL's own two template databases, which hold most of a new folder's files.
const UNUSED = /base[/\\][14]$/;

/**
 * Fills a folder with an embedded database that is `bare` or `migrated`, and has no
 * data. Making one afresh takes seconds.
 */
export const copyTemplateFolder = async (kind, dataDir) => {
  const template = `${currentTemplate()}-${kind}`;
  if (!existsSync(template)) {
    await mkdir(CACHE, { recursive: true });
    const draft = await mkdtemp(join(CACHE, 'draft-'));
    if (kind === 'migrated') await copyTemplateFolder('bare', draft);
    await (
      await openDatabase({ dataDir: draft }, { asItIs: kind === 'bare' })
    ).close();
    // Another test file may have got there first.
    await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  }
  cpSync(template, dataDir, {
    recursive: true,
    filter: path => !UNUSED.test(path),
  });
};
