import { STAFF } from '../navigation/roles';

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
