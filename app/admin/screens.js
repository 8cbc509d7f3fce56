import { STAFF } from '../navigation/roles';

export { default as ar } from '../locales/ar/admin.json';
export { default as en } from '../locales/en/admin.json';

export default [
  {
    name: 'Admin',
    path: 'admin',
    roles: STAFF,
    load: () => import('./AdminScreen'),
  },
  {
    name: 'Settings',
    path: 'settings',
    roles: STAFF,
    load: () => import('./SettingsScreen'),
  },
];
