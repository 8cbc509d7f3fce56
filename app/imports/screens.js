import { STAFF } from '../navigation/roles';

export { default as ar } from '../locales/ar/imports.json';
export { default as en } from '../locales/en/imports.json';

export default [
  {
    name: 'Import',
    path: 'import',
    roles: STAFF,
    load: () => import('./ImportScreen'),
  },
];
