import { STAFF } from '../navigation/roles';

export { default as ar } from '../locales/ar/reports.json';
export { default as en } from '../locales/en/reports.json';

export default [
  {
    name: 'Reports',
    path: 'reports',
    roles: STAFF,
    load: () => import('./ReportsScreen'),
  },
];
