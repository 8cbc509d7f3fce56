import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { startPostgres } from '../../scripts/throwawayPostgres.js';

export const queryRows = async (url, statement) => {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
};

export const embeddedStore = async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'wasteops-faults-'));
  return {
    env: { DATA_DIR },
    remove: () => rm(DATA_DIR, { recursive: true, force: true }),
  };
};

/** A cluster of the test's own, reached as the owner that docs/production.md describes: no superuser. */
export const postgresStore = async () => {
  const cluster = await startPostgres();
  const password = randomBytes(16).toString('hex');
  await queryRows(
    cluster.url,
    `create role wasteops login createrole password '${password}'`,
  );
  await queryRows(cluster.url, 'create database wasteops owner wasteops');
  const { href } = Object.assign(new URL(cluster.url), {
    username: 'wasteops',
    password,
    pathname: 'wasteops',
  });
  return { env: { DATABASE_URL: href }, cluster, remove: cluster.remove };
};

export const STORES = { embedded: embeddedStore, PostgreSQL: postgresStore };
