import { sql } from 'kysely';
import * as z from 'zod';
import { ADMINS, PUBLIC } from '../http/roles.js';
import { out } from '../http/wire.js';
import { runJobs } from './runner.js';

const status = z.object({ status: out.text });

export default {
  routes: [
    {
      method: 'POST',
      url: '/jobs/run',
      summary: "Run the periodic checks and today's generation now",
      roles: ADMINS,
      ownTransactions: true,
      response: status,
      handler: async ({ services, org }) => {
        const [failure] = await runJobs(services, org.id);
        if (failure) throw failure.error;
        return { status: 'done' };
      },
    },
    {
      method: 'GET',
      url: '/health',
      summary: 'Whether the server can serve',
      roles: PUBLIC,
      response: status,
      handler: async ({ services: { db } }) => {
        // The embedded engine lives and dies with this process, and may be busy.
        if (!db.embedded)
          await db.outsideTransaction(queries => queries.run(sql`select 1`));
        return { status: 'ok' };
      },
    },
  ],
};
