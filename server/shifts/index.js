import { sql } from 'kysely';
import * as z from 'zod';
import {
  addedShiftInput,
  shiftActionInput,
  shiftCorrectionInput,
  workerPositionsInput,
} from '../../domain/schemas/shifts.js';
import { EVERYONE } from '../http/roles.js';
import { out } from '../http/wire.js';
import { resourceRoutes } from '../records/resourceRoutes.js';
import { addShift, correctShift } from './corrections.js';
import { crewRoutes } from './crew.js';
import {
  prunePositions,
  storePositions,
  workerPositions,
} from './positions.js';
import { closeForgottenShifts, SHIFT_RUNNING, shifts } from './shifts.js';
import { endShift, startShift } from './startAndEnd.js';

const actionRoute = (act, route) => ({
  method: 'POST',
  roles: EVERYONE,
  status: [201, 200],
  body: shiftActionInput,
  handler: async ({ tx, body, reply }) => {
    const { created, shift } = await act(tx, body);
    if (!created) reply.code(200);
    return shift;
  },
  ...route,
});

const routes = [
  actionRoute(startShift, {
    url: '/shifts/start',
    summary: 'Start your shift',
    response: shifts.record,
  }),
  actionRoute(endShift, {
    url: '/shifts/end',
    summary: 'End your shift; `id` is null if its Start has yet to arrive',
    response: shifts.record.extend({
      id: out.id.nullable(),
      startedAt: out.instant.nullable(),
    }),
  }),
  {
    method: 'GET',
    url: '/shifts/current',
    summary: 'Read your running shift',
    roles: EVERYONE,
    response: z.object({ shift: shifts.record.nullable() }),
    handler: async ({ tx }) => {
      const [shift = null] = await shifts.where(
        tx,
        sql`r.id = (select id from shifts s where s.user_id = ${tx.user.id} and ${SHIFT_RUNNING})`,
      );
      return { shift };
    },
  },
  ...resourceRoutes(shifts, {
    create: {
      summary: 'Add a shift that its worker forgot to start',
      body: addedShiftInput,
      handler: ({ tx, body }) => addShift(tx, body),
    },
    update: {
      summary: "Correct a shift's times; needs a `reason`, which is recorded",
      patch: shiftCorrectionInput,
      handler: ({ tx, params, body }) => correctShift(tx, params.id, body),
    },
    remove: false,
  }),
  {
    method: 'POST',
    url: '/worker-positions',
    summary: 'Share where you are; kept for 7 days if taken during a shift',
    roles: EVERYONE,
    body: workerPositionsInput,
    response: z.object({ accepted: out.number }),
    handler: async ({ tx, body }) => ({
      accepted: await storePositions(tx, body),
    }),
  },
  ...crewRoutes,
];

export default {
  resources: [shifts, workerPositions],
  routes,
  jobs: [
    { name: 'forgotten shifts', run: closeForgottenShifts },
    { name: 'old worker positions', run: prunePositions },
  ],
};
