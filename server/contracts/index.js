import { resourceRoutes } from '../records/resourceRoutes.js';
import { beneficiaries } from './beneficiaries.js';
import { contractRoutes } from './contractRoutes.js';
import { contracts } from './contracts.js';
import { distributeRoute } from './distribute.js';
import { exceptionRoutes, scheduleExceptions } from './exceptions.js';
import { history, historyRoutes } from './history.js';
import { contractJobs, followSettings } from './jobs.js';
import { serviceLineRoutes, serviceLines } from './serviceLines.js';

export default {
  resources: [
    beneficiaries,
    contracts,
    serviceLines,
    scheduleExceptions,
    history,
  ],
  routes: [
    ...resourceRoutes(beneficiaries),
    ...contractRoutes,
    ...serviceLineRoutes,
    ...exceptionRoutes,
    ...historyRoutes,
    distributeRoute,
  ],
  jobs: contractJobs,
  listeners: { settingsChanged: followSettings },
};
