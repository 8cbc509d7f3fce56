import { STAFF } from '../navigation/roles';

export { default as ar } from '../locales/ar/home.json';
export { default as en } from '../locales/en/home.json';

export default [
  { name: 'Home', path: '', roles: STAFF, load: () => import('./HomeScreen') },
];
