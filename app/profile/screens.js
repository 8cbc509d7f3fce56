import { EVERYONE } from '../navigation/roles';

export { default as ar } from '../locales/ar/profile.json';
export { default as en } from '../locales/en/profile.json';

export default [
  {
    name: 'Profile',
    path: 'profile',
    roles: EVERYONE,
    load: () => import('./ProfileScreen'),
  },
  {
    name: 'Notifications',
    path: 'notifications',
    roles: EVERYONE,
    load: () => import('./NotificationsScreen'),
  },
];
