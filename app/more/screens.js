import { STAFF } from '../navigation/roles';

export { default as ar } from '../locales/ar/more.json';
export { default as en } from '../locales/en/more.json';

export default [
  {
    name: 'More',
    path: 'more',
    roles: STAFF,
    load: () => import('./MoreScreen'),
  },
];
