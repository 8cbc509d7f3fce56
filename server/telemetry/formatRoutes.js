import * as z from 'zod';
import { positionsChannel, readingsChannel } from './channels.js';
import { keyOnly } from './ingestKeys.js';
import { receipt, receiptFor } from './plainRoutes.js';
import { decodeChirpstack, decodeTtn } from './sensorFormats.js';
import { decodeOsmand, decodeTraccar } from './trackerFormats.js';

// Shown in the reference but not checked, since no value may cause a refusal.
const described = descriptions =>
  z.object(
    Object.fromEntries(
      Object.entries(descriptions).map(([name, description]) => [
        name,
        z.unknown().meta({ type: 'string', description }).optional(),
      ]),
    ),
  );

const KEY = { key: 'The ingest key, unless it comes as a bearer token' };
const FILL = {
  field: 'The path of the fill in the decoded payload; `fillPct` by default',
  empty: 'The raw value of an empty container',
  full: 'The raw value of a full container',
};

/**
 * `decode({query, text, now})` gives `{sent}` in the plain API's shape,
 * `{deviceId, reason}` for a discard, or null for a message that reports nothing.
 */
const formatRoute = ({
  source,
  method = 'POST',
  summary,
  channel,
  decode,
}) => ({
  method,
  url: `/ingest/${source}`,
  summary,
  description: `Takes an ingest key of kind \`${channel.kind}\`. Then it answers 200 even for a discarded message, because some senders repeat a refused one for ever.`,
  roles: [],
  identifyDevice: keyOnly(channel.kind),
  ownTransactions: true,
  consumes:
    method === 'POST'
      ? ['application/json', 'application/x-www-form-urlencoded']
      : undefined,
  query: described(channel === readingsChannel ? { ...KEY, ...FILL } : KEY),
  response: receipt,
  handler: async ({ request, device, services: { db } }) => {
    const now = db.clock().getTime();
    const decoded = decode({
      query: request.query,
      text: request.body?.toString() ?? '',
      now,
    });
    if (!decoded) return receiptFor([]);
    const message = decoded.reason
      ? channel.discard(decoded.deviceId, decoded.reason, source)
      : channel.check(decoded.sent, { key: device, now, source });
    return receiptFor([
      await channel.storeOne(db, { orgId: device.orgId }, message),
    ]);
  },
});

const osmand = {
  source: 'osmand',
  summary: 'Take a position from Traccar Client or an OsmAnd tracker',
  channel: positionsChannel,
  decode: decodeOsmand,
};

export const formatRoutes = [
  osmand,
  { ...osmand, method: 'GET' },
  {
    source: 'traccar',
    summary: 'Take a position that a Traccar server forwards',
    channel: positionsChannel,
    decode: decodeTraccar,
  },
  {
    source: 'ttn',
    summary: 'Take a reading from The Things Stack',
    channel: readingsChannel,
    decode: decodeTtn,
  },
  {
    source: 'chirpstack',
    summary: 'Take a reading from ChirpStack',
    channel: readingsChannel,
    decode: decodeChirpstack,
  },
].map(formatRoute);
