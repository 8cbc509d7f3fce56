import { after, before, beforeEach } from 'node:test';
import { MINUTE_MS } from '../../domain/time.js';
import { startTestServer } from './harness.js';

export const NOW = Date.parse('2027-03-01T10:30:00+03:00');

export const ago = minutes => new Date(NOW - minutes * MINUTE_MS).toISOString();

/** Pairs of a fill and its age in minutes, as a container's readings. */
export const readingsOf = ({ sensorId }, pairs) =>
  pairs.map(([fillPct, minutes]) => ({ sensorId, fillPct, at: ago(minutes) }));

export const openness = alerts => alerts.map(alert => !alert.resolvedAt).sort();

/** Call once in a test file. `onReady(server, org)` gets a server whose clock stands at NOW. */
export const setUpTelemetry = onReady => {
  let server;
  let org;
  before(async () => {
    server = await startTestServer();
    server.clock.set(NOW);
    org = await server.newOrganisation();
    await onReady(server, org);
  });
  beforeEach(() => server.clock.set(NOW));
  after(() => server.close());

  return {
    send: async (container, pairs, { operator } = org) => {
      for (const reading of readingsOf(container, pairs))
        await operator.post('/sensor-readings', reading);
    },
    read: ({ id }) => org.admin.get(`/containers/${id}`),
    alertsOf: async ({ id }, kind, { admin } = org) =>
      (await admin.get(`/alerts?refId=${id}&kind=${kind}`)).items,
    historyOf: async ({ id }, query = '') =>
      (await org.admin.get(`/containers/${id}/readings${query}`)).items.map(
        item => item.fillPct,
      ),
    makeKey: (kind, fields) =>
      org.admin.post('/ingest-keys', { name: 'Gateway', kind, ...fields }),
  };
};
