import { GUEST } from '../navigation/roles';

export default [
  {
    name: 'SignIn',
    path: 'sign-in',
    roles: [GUEST],
    load: () => import('./SignInScreen'),
  },
];
