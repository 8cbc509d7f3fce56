import { randomUUID } from 'node:crypto';
import { signIn } from './client.js';

export const PASSWORD = 'a long test password';
export const CENTRE = { lat: 24.75, lng: 46.65 };
export const SQUARE = {
  type: 'Polygon',
  coordinates: [
    [
      [46.6, 24.7],
      [46.7, 24.7],
      [46.7, 24.8],
      [46.6, 24.8],
      [46.6, 24.7],
    ],
  ],
};

export const unique = prefix => `${prefix}-${randomUUID().slice(0, 8)}`;

/** Makes an organisation's records through the API; each takes fields to override. */
export const fixturesFor = (url, admin, now = () => new Date()) => {
  let firstZone;
  const zone = fields =>
    admin.post('/zones', { name: unique('Zone'), polygon: SQUARE, ...fields });
  const inZone = async (path, defaults, fields) =>
    admin.post(path, {
      ...defaults,
      zoneId: fields?.zoneId ?? (await (firstZone ??= zone())).id,
      ...fields,
    });
  return {
    zone,
    team: fields => admin.post('/teams', { name: unique('Team'), ...fields }),
    vehicle: fields =>
      admin.post('/vehicles', {
        plate: unique('P'),
        trackerId: unique('T'),
        ...fields,
      }),
    container: fields =>
      inZone(
        '/containers',
        {
          code: unique('C'),
          type: 'bin1100',
          sensorId: unique('S'),
          ...CENTRE,
        },
        fields,
      ),
    facility: fields =>
      inZone(
        '/facilities',
        { name: unique('Park'), kind: 'park', ...CENTRE },
        fields,
      ),
    task: fields =>
      inZone(
        '/tasks',
        {
          title: unique('Task'),
          serviceType: 'collection',
          dueAt: new Date(now().getTime() + 3_600_000).toISOString(),
        },
        fields,
      ),
    /** A signed-in client, with its `user`. */
    user: async (role, fields) => {
      const email = `${unique(role)}@example.com`;
      await admin.post('/users', {
        name: unique(role),
        email,
        role,
        password: PASSWORD,
        ...fields,
      });
      return signIn(url, fields?.email ?? email, PASSWORD);
    },
  };
};
