import { STAFF } from '../navigation/roles';

export { default as ar } from '../locales/ar/zones.json';
export { default as en } from '../locales/en/zones.json';

export default [
  {
    name: 'Zones',
    path: 'zones',
    roles: STAFF,
    load: () => import('./ZonesScreen'),
  },
  {
    name: 'ZoneEditor',
    path: 'zones/edit/:id?',
    roles: STAFF,
    load: () => import('./ZoneEditorScreen'),
  },
];
