import { STAFF } from '../navigation/roles';

export { default as ar } from '../locales/ar/routes.json';
export { default as en } from '../locales/en/routes.json';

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
