import * as z from 'zod';
import { MAX_BATCH } from '../../domain/schemas/telemetry.js';
import { invalidField, Problem } from '../http/Problem.js';
import { STAFF } from '../http/roles.js';
import { out } from '../http/wire.js';
import { positionsChannel, readingsChannel } from './channels.js';
import { keyOrUser } from './ingestKeys.js';

const STATUS_BY_REASON = {
  invalid: 422,
  future_time: 422,
  wrong_device: 403,
  unknown_sensor: 404,
  unknown_tracker: 404,
};

export const receipt = z.object({
  accepted: out.number,
  rejected: z.array(z.object({ index: out.number, code: out.text })),
});

export const receiptFor = reasons => {
  const rejected = reasons
    .map((code, index) => code && { index, code })
    .filter(Boolean);
  return { accepted: reasons.length - rejected.length, rejected };
};

// The reference shows the items' shape, but they are checked one by one.
const oneOrMany = input =>
  z.unknown().meta(
    z.toJSONSchema(z.union([input, z.array(input).max(MAX_BATCH)]), {
      io: 'input',
      target: 'openapi-3.0',
    }),
  );

const refusal = (reason, { problems }) =>
  new Problem(STATUS_BY_REASON[reason], reason, {
    fields: reason === 'future_time' ? { at: { key: reason } } : problems,
  });

const plainRoute = (url, noun, channel) => ({
  method: 'POST',
  url,
  summary: `Send one ${noun}, or an array of up to 1,000`,
  description: `Takes an ingest key of kind \`${channel.kind}\` as the bearer token, or a staff token. In an array, a bad item is reported by index and the rest are stored.`,
  roles: STAFF,
  identifyDevice: keyOrUser(channel.kind),
  ownTransactions: true,
  body: oneOrMany(channel.input),
  response: receipt,
  handler: async ({ body, device, org, services: { db } }) => {
    // No user acts here, so whoever sent it is notified of an alert like anyone else.
    const scope = { orgId: device?.orgId ?? org.id };
    const sender = { key: device, now: db.clock().getTime(), source: 'api' };
    if (!Array.isArray(body)) {
      const message = channel.check(body, sender);
      const reason = await channel.storeOne(db, scope, message);
      if (reason) throw refusal(reason, message);
      return { accepted: 1, rejected: [] };
    }
    if (body.length > MAX_BATCH)
      throw invalidField('body', 'too_many', { limit: MAX_BATCH });
    const messages = body.map(item => channel.check(item, sender));
    return receiptFor(
      await db.transaction(scope, tx => channel.store(tx, messages)),
    );
  },
});

export const plainRoutes = [
  plainRoute('/sensor-readings', 'reading', readingsChannel),
  plainRoute('/vehicle-positions', 'position', positionsChannel),
];
