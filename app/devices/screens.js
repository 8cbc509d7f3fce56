import { ADMINS } from '../navigation/roles';

export default [
  {
    name: 'Devices',
    path: 'devices',
    roles: ADMINS,
    load: () => import('./DevicesScreen'),
  },
  {
    name: 'IngestKeyForm',
    path: 'devices/new-key',
    roles: ADMINS,
    load: () => import('./IngestKeyFormScreen'),
  },
];
