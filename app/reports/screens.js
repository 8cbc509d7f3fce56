import { STAFF } from '../navigation/roles';

export default [
  {
    name: 'Reports',
    path: 'reports',
    roles: STAFF,
    load: () => import('./ReportsScreen'),
  },
];
