import accounts from './accounts/index.js';
import alerts from './alerts/index.js';
import contractFigures from './contractFigures/index.js';
import contracts from './contracts/index.js';
import feed from './feed/index.js';
import home from './home/index.js';
import imports from './imports/index.js';
import jobRoutes from './jobs/index.js';
import notifications from './notifications/index.js';
import photos from './photos/index.js';
import places from './places/index.js';
import reports from './reports/index.js';
import savedRoutes from './routes/index.js';
import shifts from './shifts/index.js';
import tasks from './tasks/index.js';
import telemetry from './telemetry/index.js';
import workerDay from './workerDay/index.js';
import workforce from './workforce/index.js';

// A feature gives any of `routes`, `resources` (what the change feed can load),
// `jobs`, and `listeners` to what others announce. Jobs run in this order.
const features = [
  accounts,
  notifications,
  places,
  savedRoutes,
  telemetry,
  contracts,
  contractFigures,
  tasks,
  photos,
  workerDay,
  shifts,
  workforce,
  alerts,
  home,
  reports,
  imports,
  feed,
  jobRoutes,
];

const gather = part => features.flatMap(feature => feature[part] ?? []);

export const routes = gather('routes');
export const jobs = gather('jobs');
export const resources = new Map(
  gather('resources').map(resource => [resource.type, resource]),
);

export const listeners = {};
for (const [happening, listener] of gather('listeners').flatMap(
  Object.entries,
)) {
  (listeners[happening] ??= []).push(listener);
}
