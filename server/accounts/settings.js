import { sql } from 'kysely';
import * as z from 'zod';
import { settingsInput } from '../../domain/schemas/accounts.js';
import { assignments } from '../db/fragments.js';
import { parse } from '../http/Problem.js';
import { ADMINS, EVERYONE } from '../http/roles.js';
import { out } from '../http/wire.js';

const record = z.object({
  id: out.id,
  orgId: out.id,
  name: out.text,
  timeZone: out.text,
  locale: out.text,
  fullThresholdPct: out.number,
  sensorOfflineMin: out.number,
  vehicleStaleMin: out.number,
  autoTaskOnFull: out.flag,
  autoDistribute: out.flag,
  mapTileUrl: out.text.nullable(),
  mapAttribution: out.text.nullable(),
});

const present = (org, { mapTileUrl, mapAttribution }) => ({
  ...org,
  orgId: org.id,
  mapTileUrl,
  mapAttribution,
});

export const settings = {
  type: 'settings',
  readers: EVERYONE,
  load: async (tx, _, { config }) => [present(tx.org, config)],
};

const updateSettings = async ({ tx, body, services }) => {
  const previous = tx.org;
  const values = parse(settingsInput, { ...previous, ...body });
  const edits = Object.entries(values).filter(
    ([field, value]) => value !== previous[field],
  );
  if (edits.length > 0) {
    await tx.run(
      sql`update organisations set ${assignments(Object.fromEntries(edits))}`,
    );
    tx.org = { ...previous, ...values };
    tx.changed('settings', tx.org.id, { audience: [tx.org.id] });
    await tx.announce('settingsChanged', previous);
  }
  return present(tx.org, services.config);
};

export const settingsRoutes = [
  {
    method: 'GET',
    url: '/settings',
    summary: "Read the organisation's settings",
    roles: EVERYONE,
    response: record,
    handler: ({ tx, services }) => present(tx.org, services.config),
  },
  {
    method: 'PATCH',
    url: '/settings',
    summary: "Change the organisation's settings",
    roles: ADMINS,
    patch: settingsInput,
    response: record,
    handler: updateSettings,
  },
];
