import { STAFF } from '../navigation/roles';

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
