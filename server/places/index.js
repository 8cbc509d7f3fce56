import { resourceRoutes } from '../records/resourceRoutes.js';
import { containerRoutes, containers } from './containers.js';
import { facilities } from './facilities.js';
import { vehicles } from './vehicles.js';
import { zones } from './zones.js';

export default {
  resources: [zones, containers, facilities, vehicles],
  routes: [
    ...resourceRoutes(zones),
    ...containerRoutes,
    ...resourceRoutes(facilities),
    ...resourceRoutes(vehicles),
  ],
};
