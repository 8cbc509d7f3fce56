import * as z from 'zod';
import { CONTRACT_STATUSES, SERVICE_TYPES } from '../../domain/vocabulary.js';
import { pageQuery } from '../http/paging.js';
import { STAFF } from '../http/roles.js';
import { commaList, out, pageOf } from '../http/wire.js';
import { calendarRoute } from './calendar.js';
import { readDashboard } from './dashboard.js';
import { headingShape } from './figures.js';
import { readOverview } from './overview.js';
import { statementRoute } from './statement.js';

const status = z.enum(CONTRACT_STATUSES);
const numbers = names =>
  Object.fromEntries(names.map(name => [name, out.number]));
const figures = {
  completionPct: out.number.nullable(),
  atRisk: z.boolean(),
  ...numbers([
    'elapsedPct',
    'done',
    'planned',
    'incompleteCount',
    'recentlyMissed',
  ]),
};

export default {
  routes: [
    calendarRoute,
    statementRoute,
    {
      method: 'GET',
      url: '/contracts/overview',
      summary: 'Completion of every contract, those at risk first',
      roles: STAFF,
      query: z.object({
        ...pageQuery,
        q: z.string().trim().max(200).optional(),
        status: commaList(status).optional(),
      }),
      response: pageOf(z.object({ ...headingShape, ...figures })).extend({
        atRiskCount: out.number,
        countsByStatus: z.object(numbers(CONTRACT_STATUSES)),
      }),
      handler: ({ tx, query }) => readOverview(tx, query),
    },
    {
      method: 'GET',
      url: '/contracts/:id/dashboard',
      summary: "A contract's completion, links and progress by service type",
      roles: STAFF,
      response: z.object({
        ...figures,
        today: out.day,
        recentFrom: out.day,
        linked: z.object(
          numbers(['zones', 'facilities', 'containers', 'routes']),
        ),
        overTime: z.array(
          z.object({ day: out.day, ...numbers(['planned', 'done']) }),
        ),
        byServiceType: z.array(
          z.object({
            serviceType: z.enum(SERVICE_TYPES),
            ...numbers(['done', 'planned', 'pct']),
          }),
        ),
      }),
      handler: ({ tx, params }) => readDashboard(tx, params.id),
    },
  ],
};
