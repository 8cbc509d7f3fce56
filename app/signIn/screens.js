import { EVERYONE, GUEST } from '../navigation/roles';

export default [
  {
    name: 'SignIn',
    path: 'sign-in',
    roles: [GUEST],
    load: () => import('./SignInScreen'),
  },
  {
    name: 'ForgotPassword',
    path: 'forgot-password',
    roles: [GUEST],
    load: () => import('./ForgotPasswordScreen'),
  },
  {
    name: 'SetPassword',
    path: 'password',
    roles: [GUEST, ...EVERYONE],
    load: () => import('./SetPasswordScreen'),
  },
  {
    name: 'Setup',
    path: 'setup',
    roles: [GUEST],
    load: () => import('./SetupScreen'),
  },
];
