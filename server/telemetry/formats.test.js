import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient, assertRefused } from '../testing/client.js';
import { ago, setUpTelemetry } from '../testing/telemetry.js';

const NOW = ago(0);
const AT = '2027-03-01T07:25:00.000Z';
const FORM = { 'content-type': 'application/x-www-form-urlencoded' };
const JSON_TYPE = { 'content-type': 'application/json' };

let server;
let org;
let positionsKey;
let readingsKey;
const { makeKey } = setUpTelemetry(async (...ready) => {
  [server, org] = ready;
  positionsKey = (await makeKey('positions')).key;
  readingsKey = (await makeKey('readings')).key;
});

const osmand = query => `/ingest/osmand?key=${positionsKey}&${query}`;
const toTraccar = (uniqueId, position) =>
  server.anonymous.post(`/ingest/traccar?key=${positionsKey}`, {
    device: { id: 7, uniqueId },
    position: {
      serverTime: NOW,
      fixTime: '2027-03-01T07:25:00.000+00:00',
      latitude: 24.7,
      longitude: 46.6,
      course: 90,
      speed: 10,
      valid: true,
      ...position,
    },
  });
const SENSOR_SENDERS = {
  ttn: (eui, decoded) => ({
    end_device_ids: { device_id: 'bin', dev_eui: eui },
    received_at: '2027-03-01T07:25:00.000123456Z',
    uplink_message: { decoded_payload: decoded },
  }),
  chirpstack: (eui, decoded) => ({
    deviceInfo: { devEui: eui },
    time: '2027-03-01T07:25:00.000123+00:00',
    object: decoded,
  }),
};
const discardsOf = async deviceId =>
  (await org.admin.get('/discards?limit=1000')).items
    .filter(item => item.deviceId === deviceId)
    .map(({ reason, source, count }) => `${reason} ${source} ${count}`)
    .sort();

test('every tracker format moves its vehicle', async () => {
  const { get, post } = server.anonymous;
  const seconds = Date.parse(AT) / 1000;
  const coords = { latitude: 24.7, longitude: 46.6, heading: 90, speed: 5.2 };
  const cases = [
    [
      id =>
        get(
          osmand(
            `id=${id}&lat=24.7&lon=46.6&bearing=90&speed=10&timestamp=${seconds}`,
          ),
        ),
    ],
    [
      id =>
        post(
          osmand(
            `deviceid=${id}&location=24.7,46.6&heading=90&speed=10&timestamp=${seconds * 1000}`,
          ),
        ),
    ],
    [
      id =>
        get(
          osmand(
            `id=${id}&lat=24.7&lon=46.6&bearing=90&speed=10&timestamp=2027-03-01T10:25:00+03:00`,
          ),
        ),
    ],
    [
      id =>
        post(
          osmand(''),
          `id=${id}&lat=24.7&lon=46.6&bearing=90&speed=10&timestamp=${seconds}`,
          FORM,
        ),
    ],
    [
      id =>
        post(osmand(''), {
          device_id: id,
          location: { timestamp: AT, coords },
        }),
    ],
    [
      id =>
        post(osmand(''), {
          device_id: id,
          location: {
            timestamp: AT,
            coords: { ...coords, heading: -1, speed: -1 },
          },
        }),
      [null, null, AT],
    ],
    [
      id =>
        apiClient(server.url, positionsKey).get(
          `/ingest/osmand?id=${id}&lat=24.7&lon=46.6&bearing=`,
        ),
      [null, null, NOW],
    ],
    [id => toTraccar(id)],
  ];
  for (const [send, expected = [90, 19, AT]] of cases) {
    const { id, trackerId } = await org.add.vehicle();
    assert.deepEqual(
      await send(trackerId),
      { accepted: 1, rejected: [] },
      String(send),
    );
    const { lastLat, lastLng, lastHeading, lastSpeedKmh, lastSeen } =
      await org.admin.get(`/vehicles/${id}`);
    assert.deepEqual(
      [lastLat, lastLng, lastHeading, lastSpeedKmh, lastSeen],
      [24.7, 46.6, ...expected],
      String(send),
    );
  }
});

test('a tracker gets 200 for what is discarded, and the admin sees why', async () => {
  const { get, post } = server.anonymous;
  const { id, trackerId } = await org.add.vehicle();
  for (const query of [
    '',
    'lat=24&lon=46&valid=false',
    'lat=0&lon=0',
    'lat=95&lon=46',
    'lat=24&lon=46&timestamp=noon',
    'lat=24&lon=46&timestamp=1e99',
    'lat=24&lon=46&timestamp=2030-01-01T00:00:00Z',
  ])
    await get(osmand(`id=${trackerId}&${query}`));
  await toTraccar(trackerId, { valid: false });
  await post(osmand(''), '{"device_id": ', JSON_TYPE);
  await post(osmand(''), {
    device_id: { toString: 1 },
    location: { coords: 5 },
  });
  assert.equal((await org.admin.get(`/vehicles/${id}`)).lastSeen, null);
  assert.deepEqual(await discardsOf(trackerId), [
    'future_time osmand 1',
    'invalid osmand 3',
    'no_fix traccar 3',
  ]);
  assert.deepEqual(await discardsOf(null), ['unreadable osmand 2']);
});

test('an unknown device is listed until it is registered, and only for admins', async () => {
  await toTraccar('868000111');
  assert.deepEqual(await discardsOf('868000111'), [
    'unknown_tracker traccar 1',
  ]);
  await assertRefused(
    org.operator.request('GET', '/discards'),
    403,
    'forbidden',
  );
  await org.add.vehicle({ trackerId: '868000111' });
  assert.deepEqual(await discardsOf('868000111'), []);
});

for (const [source, uplink] of Object.entries(SENSOR_SENDERS)) {
  test(`${source} uplinks give the fill that the address names`, async () => {
    const distance = 'field=distance&empty=1200&full=200';
    const cases = [
      ['', { fillPct: 0 }, 0],
      ['', { fillPct: '41.5' }, 42],
      [distance, { distance: 350 }, 85],
      [distance, { distance: 1500 }, 0],
      [distance, { distance: 20 }, 100],
      ['field=bin.level&empty=0&full=1', { bin: { level: 0.62 } }, 62],
      ['', { battery: 90 }, null, 'no_fill'],
      ['', { fillPct: null }, null, 'no_fill'],
      ['', undefined, null, 'not_decoded'],
      ['', { fillPct: 350 }, null, 'invalid'],
      [distance, { distance: 'far' }, null, 'invalid'],
      ['field=distance&empty=1200', { distance: 350 }, null, 'bad_scale'],
    ];
    for (const [query, decoded, fill, reason] of cases) {
      const { id, sensorId } = await org.add.container();
      const eui = sensorId.toUpperCase();
      await server.anonymous.post(
        `/ingest/${source}?key=${readingsKey}&${query}&event=up`,
        uplink(eui, decoded),
      );
      const { fillPct, fillAt } = await org.admin.get(`/containers/${id}`);
      assert.deepEqual(
        [fillPct, fillAt, await discardsOf(eui)],
        reason ? [null, null, [`${reason} ${source} 1`]] : [fill, AT, []],
        `${query} ${JSON.stringify(decoded)}`,
      );
    }
  });
}

test('network events other than an uplink are ignored', async () => {
  const { sensorId } = await org.add.container();
  const { post } = apiClient(server.url, readingsKey);
  const nothing = { accepted: 0, rejected: [] };
  assert.deepEqual(
    await post(
      '/ingest/chirpstack?event=status',
      SENSOR_SENDERS.chirpstack(sensorId, { fillPct: 9 }),
    ),
    nothing,
  );
  assert.deepEqual(
    await post('/ingest/ttn', {
      end_device_ids: { dev_eui: sensorId },
      join_accept: {},
    }),
    nothing,
  );
});
