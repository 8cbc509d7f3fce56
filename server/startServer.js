import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { createMailer } from './accounts/mail.js';
import { publicUrlOf } from './config.js';
import { openDatabase } from './db/database.js';
import { jobs, listeners, resources, routes } from './features.js';
import { startRelay } from './feed/relay.js';
import { addressesOfChanges, Waiters } from './feed/Waiters.js';
import { buildApp } from './http/buildApp.js';
import { scheduleJobs } from './jobs/runner.js';

const SWEEP_MS = 100;

const loadSigningKey = db =>
  db.asOwner(async tx => {
    const fresh = randomBytes(32).toString('base64url');
    await tx.run(
      sql`insert into secrets values ('signing key', ${fresh}) on conflict do nothing`,
    );
    return tx.value(sql`select value from secrets where name = 'signing key'`);
  });

/** Opens the database and serves it. Tests and the demo pass a `clock` of their own. */
export const startServer = async (config, { clock, withJobs = true } = {}) => {
  const db = await openDatabase(config, { clock, listeners });
  const waiters = new Waiters();
  const relay = db.embedded
    ? null
    : await startRelay(config.databaseUrl, waiters);
  db.on('changes', (orgId, changes) => {
    const addresses = addressesOfChanges(orgId, changes);
    waiters.wake(addresses);
    relay?.publish(addresses);
  });
  const services = { config, db, waiters, resources, jobs };
  let app;
  let stopJobs;

  const close = async () => {
    waiters.close();
    // A connection that is busy now would otherwise stay open long after its answer.
    const sweep = setInterval(
      () => app?.server.closeIdleConnections(),
      SWEEP_MS,
    );
    await Promise.all([app?.close(), stopJobs?.()]).finally(() =>
      clearInterval(sweep),
    );
    await relay?.stop();
    await db.close();
  };

  try {
    app = await buildApp({
      services,
      routes,
      signingKey: await loadSigningKey(db),
    });
    await app.listen({ port: config.port, host: config.host, backlog: 4096 });
  } catch (error) {
    await close();
    throw error;
  }
  const { port } = app.server.address();
  services.log = app.log;
  services.publicUrl = publicUrlOf({ ...config, port });
  services.mailer = createMailer(services);
  if (withJobs) stopJobs = scheduleJobs(services);
  return {
    url: publicUrlOf({ ...config, port, publicUrl: undefined }),
    app,
    services,
    close,
  };
};
