import { STAFF } from '../navigation/roles';

export default [
  {
    name: 'Import',
    path: 'import',
    roles: STAFF,
    load: () => import('./ImportScreen'),
  },
];
