import { STAFF } from '../navigation/roles';

export default [
  {
    name: 'More',
    path: 'more',
    roles: STAFF,
    load: () => import('./MoreScreen'),
  },
];
