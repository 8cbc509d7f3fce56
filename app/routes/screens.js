import { STAFF } from '../navigation/roles';

export default [
  {
    name: 'Routes',
    path: 'routes',
    roles: STAFF,
    load: () => import('./RoutesScreen'),
  },
  {
    name: 'Optimize',
    path: 'routes/optimize',
    roles: STAFF,
    load: () => import('./OptimizeScreen'),
  },
  {
    name: 'RouteDetail',
    path: 'routes/:id',
    roles: STAFF,
    load: () => import('./RouteDetailScreen'),
  },
];
