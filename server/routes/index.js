import { resourceRoutes } from '../records/resourceRoutes.js';
import { optimizeRoute } from './optimize.js';
import { savedRoutes } from './savedRoutes.js';

export default {
  resources: [savedRoutes],
  routes: [...resourceRoutes(savedRoutes), optimizeRoute],
};
