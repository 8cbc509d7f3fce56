import { STAFF } from '../navigation/roles';

export default [
  { name: 'Map', path: 'map', roles: STAFF, load: () => import('./MapScreen') },
];
