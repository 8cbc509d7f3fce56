import { STAFF } from '../navigation/roles';

export default [
  { name: 'Home', path: '', roles: STAFF, load: () => import('./HomeScreen') },
];
