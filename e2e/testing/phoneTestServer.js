// The server of the phone tests, in a process of its own. A second loopback port
// does for them what the API cannot: make organisations and rows in bulk.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { sql } from 'kysely';
import { startTestServer } from '../../server/testing/harness.js';

const server = await startTestServer();

const actions = {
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
  await server.close();
  process.exit();
});
process.send({
  serverUrl: server.url,
  controlUrl: `http://127.0.0.1:${control.address().port}`,
});
