import { STAFF } from '../navigation/roles';

export { default as ar } from '../locales/ar/alerts.json';
export { default as en } from '../locales/en/alerts.json';

export default [
  {
    name: 'Alerts',
    path: 'alerts',
    roles: STAFF,
    load: () => import('./AlertsScreen'),
  },
];
