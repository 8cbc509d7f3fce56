import { EVERYONE } from '../navigation/roles';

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
