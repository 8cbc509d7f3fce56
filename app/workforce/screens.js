import { EVERYONE, STAFF, WORKERS } from '../navigation/roles';

export { default as ar } from '../locales/ar/workforce.json';
export { default as en } from '../locales/en/workforce.json';

export default [
  {
    name: 'Workforce',
    path: 'workforce',
    roles: STAFF,
    load: () => import('./WorkforceScreen'),
  },
  {
    name: 'WorkerFigures',
    path: 'workforce/workers/:id',
    roles: EVERYONE,
    load: () => import('./WorkerScreen'),
  },
  {
    name: 'TeamFigures',
    path: 'workforce/teams/:id',
    roles: STAFF,
    load: () => import('./TeamScreen'),
  },
];

export const profileSection = {
  roles: WORKERS,
  load: () => import('./OwnFigures'),
};
