import { EVERYONE, GUEST } from '../navigation/roles';

export { default as ar } from '../locales/ar/signIn.json';
export { default as en } from '../locales/en/signIn.json';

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
