import { ADMINS } from '../navigation/roles';

export { default as ar } from '../locales/ar/devices.json';
export { default as en } from '../locales/en/devices.json';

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
