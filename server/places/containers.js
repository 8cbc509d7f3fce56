import { sql } from 'kysely';
import * as z from 'zod';
import { containerInput } from '../../domain/schemas/places.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import {
  CONTAINER_STATUSES,
  CONTAINER_TYPES,
  DEFAULT_CAPACITY_L,
} from '../../domain/vocabulary.js';
import { resolveAlerts } from '../alerts/raise.js';
import { lookUp } from '../db/fragments.js';
import { forbidden, parse } from '../http/Problem.js';
import { EVERYONE, STAFF } from '../http/roles.js';
import { commaList, out, queryFlag } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import {
  idFilter,
  links,
  usedBy,
  usedByContract,
  usedByTask,
  usedThroughTask,
} from '../records/references.js';
import { resourceRoutes } from '../records/resourceRoutes.js';
import { checkInsideZone, neededByWorker } from './sites.js';

const SENSOR_ALERTS = ['container_full', 'sensor_offline'];

export const isFull = ({ org }) => sql`r.fill_pct >= ${org.fullThresholdPct}`;

export const isSilent = ({ org, now }) =>
  sql`r.fill_at <= ${new Date(now - org.sensorOfflineMin * MINUTE_MS)}`;

export const containerStatus = tx => sql`
  case when r.damaged then 'damaged' when ${isSilent(tx)} then 'offline' when ${isFull(tx)} then 'full' else 'ok' end`;

// A silent sensor's forecast is withheld, and one that has come due reads as now.
const fullAt = tx => sql`
  case when r.full_at is not null and not ${isSilent(tx)} then greatest(r.full_at, ${tx.now}) end`;

export const containers = defineResource({
  type: 'container',
  path: '/containers',
  table: 'containers',
  readers: EVERYONE,
  input: containerInput,
  record: z.object({
    id: out.id,
    orgId: out.id,
    code: out.text,
    type: z.enum(CONTAINER_TYPES),
    capacityL: out.number,
    lat: out.number,
    lng: out.number,
    zoneId: out.id,
    zoneName: out.text,
    sensorId: out.text.nullable(),
    fillPct: out.number.nullable(),
    fillAt: out.instant.nullable(),
    lastEmptiedAt: out.instant.nullable(),
    fullAt: out.instant.nullable(),
    damaged: out.flag,
    status: z.enum(CONTAINER_STATUSES),
  }),
  columns: tx => sql`
    r.id, r.org_id, r.code, r.type, r.capacity_l, r.lat, r.lng, r.zone_id, r.sensor_id, r.fill_pct, r.fill_at, r.damaged,
    r.last_emptied_at, ${fullAt(tx)} as full_at,
    ${sql.raw(lookUp('zones', 'name', 'r.zone_id'))} as zone_name, ${containerStatus(tx)} as status`,
  visible: neededByWorker('container_id'),
  searchable: true,
  filters: {
    zoneId: idFilter('zoneId'),
    contractId: links('contract_containers', 'containerId', 'contractId')
      .filter,
    type: [
      commaList(z.enum(CONTAINER_TYPES)),
      types => sql`r.type = any(${types})`,
    ],
    status: [
      commaList(z.enum(CONTAINER_STATUSES)),
      (statuses, tx) => sql`${containerStatus(tx)} = any(${statuses})`,
    ],
    full: [
      queryFlag,
      (full, tx) => sql`coalesce(${isFull(tx)}, false) = ${full}`,
    ],
    fullWithinHours: [
      z.coerce
        .number()
        .min(0)
        .max(24 * 14),
      (hours, tx) =>
        sql`${fullAt(tx)} <= ${new Date(tx.now.getTime() + hours * HOUR_MS)}`,
    ],
    minFillPct: [
      z.coerce.number().int().min(0).max(100),
      least => sql`r.fill_pct >= ${least}`,
    ],
  },
  order: { by: ['code', 'id'] },
  toRow: async (tx, values, current) => {
    await checkInsideZone(tx, values, current);
    const { allowOutsideZone, ...row } = values;
    row.capacityL ??= DEFAULT_CAPACITY_L[row.type];
    // With its sensor gone, the last fill would stand for ever.
    if (current?.sensorId && !row.sensorId) {
      await resolveAlerts(tx, SENSOR_ALERTS, [current.id]);
      return {
        ...row,
        fillPct: null,
        fillAt: null,
        fillTrend: null,
        fullAt: null,
      };
    }
    return row;
  },
  afterSave: async (tx, id, { code }, current) => {
    if (!current) return;
    await tx.announce('sitesChanged', [id]);
    if (current.code !== code) await tx.announce('containerRenamed', id);
  },
  beforeDelete: async (tx, { id }) => {
    await resolveAlerts(tx, SENSOR_ALERTS, [id]);
    await tx.run(sql`delete from sensor_readings where container_id = ${id}`);
  },
  usedBy: [
    usedByContract('contract_containers', 'container_id'),
    usedBy(
      'route',
      'route_stops',
      'container_id',
      lookUp('routes', 'name', 'route_id'),
    ),
    usedByTask('container_id'),
    usedThroughTask('task_stops', 'container_id'),
  ],
});

const withStatus = z.looseObject({
  status: z.enum(CONTAINER_STATUSES).optional(),
});

const updateContainer = ({ tx, params, body }) => {
  const { status, ...patch } = parse(withStatus, body);
  if (status !== undefined) patch.damaged ??= status === 'damaged';
  if (
    tx.user.role !== 'admin' &&
    Object.keys(patch).some(field => field !== 'damaged')
  )
    throw forbidden();
  return containers.update(tx, params.id, patch);
};

export const containerRoutes = resourceRoutes(containers, {
  update: {
    description:
      'An operator may change only `damaged`. `status: "damaged"` sets it too, and any other status clears it.',
    roles: STAFF,
    handler: updateContainer,
  },
});
