import { STAFF } from '../navigation/roles';

export default [
  {
    name: 'Alerts',
    path: 'alerts',
    roles: STAFF,
    load: () => import('./AlertsScreen'),
  },
];
