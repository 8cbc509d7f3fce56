import recordScreens from './recordScreens';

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
