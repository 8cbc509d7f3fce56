import { EventEmitter } from 'node:events';
import pg from 'pg';
import { startEmbedded } from './embedded.js';
import { migrate } from './migrate.js';
import { Queries } from './Queries.js';
import { Transaction } from './Transaction.js';
import { wireTypes } from './types.js';

const DEADLOCK = '40P01';
const MAX_TRIES = 3;

export class DatabaseUnavailable extends Error {}

const literal = value => (value == null ? 'null' : pg.escapeLiteral(value));

/** Emits `changes` with an organisation's id and its changes after each commit. */
class Database extends EventEmitter {
  constructor({ url, embedded, clock, listeners }) {
    super();
    Object.assign(this, { url, embedded, clock, listeners });
    this.pool = new pg.Pool({
      pipeline: true,
      types: wireTypes,
      ...(embedded?.poolOptions ?? {
        connectionString: url,
        max: 12,
        idleTimeoutMillis: 0,
        connectionTimeoutMillis: 10_000,
        options:
          '-c timezone=UTC -c datestyle=ISO -c jit=off -c random_page_cost=1.1 -c work_mem=32MB',
      }),
    });
    // A lost connection fails its own queries; unheard, it would end the process.
    this.pool.on('error', () => {});
    this.pool.on('connect', client =>
      client.on('error', () => {
        client.lost = true;
      }),
    );
  }

  async #withClient(work) {
    const client = await this.pool.connect().catch(cause => {
      throw new DatabaseUnavailable(cause.message, { cause });
    });
    try {
      return await work(client);
    } catch (error) {
      await client.query('rollback').catch(() => {
        client.lost = true;
      });
      throw client.lost
        ? new DatabaseUnavailable(error.message, { cause: error })
        : error;
    } finally {
      client.release(client.lost);
    }
  }

  #attempt({ orgId, sessionId, locale, readOnly }, work) {
    return this.#withClient(async client => {
      const now = this.clock();
      const [, { rows }] = await new Queries(client).script(
        `begin ${readOnly ? 'read only' : ''}; select * from enter(${literal(orgId)}, ${literal(sessionId)}, '${now.toISOString()}')`,
      );
      const { org = null, user = null } = rows[0] ?? {};
      const tx = new Transaction(client, {
        org,
        user,
        now,
        locale,
        listeners: this.listeners,
      });
      const result = await work(tx);
      if (readOnly) {
        // Nothing hangs on this commit, and the connection's next user queues behind it.
        tx.script('commit').catch(() => {});
        return result;
      }
      const changes = await tx.commit();
      if (changes.length > 0) this.emit('changes', orgId, changes);
      return result;
    });
  }

  /**
   * Runs `work` as one transaction under the restricted role. With no `orgId` it
   * sees no organisation's rows. It runs again after a deadlock, so it must do
   * nothing outside the database; and it must not wait, hash or open another,
   * since the embedded engine has one connection. `readOnly` refuses writes and
   * saves the wait for the commit.
   */
  async transaction(scope, work) {
    for (let tries = 1; ; tries += 1) {
      try {
        return await this.#attempt(scope, work);
      } catch (error) {
        if (error.code !== DEADLOCK || tries === MAX_TRIES) throw error;
      }
    }
  }

  /** Past row-level security: only for migrations, secrets and backups. */
  asOwner(work) {
    return this.#withClient(async client => {
      await client.query('begin');
      const result = await work(new Queries(client));
      await client.query('commit');
      return result;
    });
  }

  /** For statements that no transaction may hold, such as VACUUM and NOTIFY. */
  outsideTransaction(work) {
    return this.#withClient(client => work(new Queries(client)));
  }

  async close() {
    await this.pool.end();
    await this.embedded?.stop();
  }
}

/** Opens PostgreSQL at `databaseUrl`, or else the embedded engine, and migrates it unless `asItIs`. */
export const openDatabase = async (
  { databaseUrl, dataDir },
  { clock = () => new Date(), listeners = {}, asItIs = false } = {},
) => {
  const embedded = databaseUrl ? null : await startEmbedded(dataDir);
  const db = new Database({ url: databaseUrl, embedded, clock, listeners });
  try {
    if (!asItIs) await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
};
