// The server of the phone tests, in a process of its own. A second loopback port
// does for them what the API cannot: make organisations and rows in bulk, and
// restore a backup on a second server.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { sql } from 'kysely';
import { backUp } from '../../server/backup/backUp.js';
import { restore } from '../../server/backup/restore.js';
import { readConfig } from '../../server/config.js';
import { openDatabase } from '../../server/db/database.js';
import {
  createTestStore,
  startTestServer,
} from '../../server/testing/harness.js';

const server = await startTestServer();
const backups = await mkdtemp(join(tmpdir(), 'wasteops-backups-'));
const servers = [server];

const actions = {
  '/back-up': async () => {
    const file = join(backups, `${servers.length}.backup`);
    await backUp(server.services.db, file);
    return { file };
  },
  '/restore': async ({ file }) => {
    const store = await createTestStore('bare');
    const db = await openDatabase(readConfig(store.env), { asItIs: true });
    await restore(db, file).finally(() => db.close());
    const restored = await startTestServer({ store });
    restored.app.server.keepAliveTimeout = 0;
    servers.push({ close: () => restored.close().then(store.remove) });
    return { url: restored.url };
  },
  '/organisation': server.newOrganisation,
  '/sql': ({ orgId, statement }) =>
    server.services.db.transaction({ orgId }, tx =>
      tx.rows(sql.raw(statement)),
    ),
};

const control = createServer(async (request, response) => {
  response.setHeader('content-type', 'application/json');
  try {
    response.end(
      JSON.stringify(await actions[request.url](await json(request))),
    );
  } catch (error) {
    response.statusCode = 500;
    response.end(JSON.stringify({ message: error.stack }));
  }
}).listen(0, '127.0.0.1');
await once(control, 'listening');
// A Jest worker that is busy compiling would miss the closing of an idle connection.
for (const each of [control, server.app.server]) each.keepAliveTimeout = 0;

// Also when Jest is killed.
process.once('disconnect', async () => {
  await Promise.all(servers.map(each => each.close()));
  await rm(backups, { recursive: true });
  process.exit();
});
process.send({
  serverUrl: server.url,
  controlUrl: `http://127.0.0.1:${control.address().port}`,
});
