import { discardRoutes, discards } from './discards.js';
import { historyRoutes } from './historyRoutes.js';
import { ingestKeyRoutes, ingestKeys } from './ingestKeys.js';
import { plainRoutes } from './plainRoutes.js';

export default {
  resources: [ingestKeys, discards],
  routes: [
    ...ingestKeyRoutes,
    ...plainRoutes,
    ...historyRoutes,
    ...discardRoutes,
  ],
};
