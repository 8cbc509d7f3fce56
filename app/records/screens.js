import recordScreens from './recordScreens';

export { default as ar } from '../locales/ar/records.json';
export { default as en } from '../locales/en/records.json';

export default [
  ...recordScreens('Users', 'UserForm', 'users', () => import('./users')),
  ...recordScreens('Teams', 'TeamForm', 'teams', () => import('./teams')),
  ...recordScreens(
    'Containers',
    'ContainerForm',
    'containers',
    () => import('./containers'),
  ),
  ...recordScreens(
    'Facilities',
    'FacilityForm',
    'facilities',
    () => import('./facilities'),
  ),
  ...recordScreens(
    'Vehicles',
    'VehicleForm',
    'vehicles',
    () => import('./vehicles'),
  ),
];
