import { STAFF } from '../navigation/roles';

export { default as ar } from '../locales/ar/map.json';
export { default as en } from '../locales/en/map.json';

export default [
  { name: 'Map', path: 'map', roles: STAFF, load: () => import('./MapScreen') },
];
