import { EVERYONE, STAFF } from '../navigation/roles';

export { default as ar } from '../locales/ar/tasks.json';
export { default as en } from '../locales/en/tasks.json';

export default [
  {
    name: 'Tasks',
    path: 'tasks',
    roles: STAFF,
    load: () => import('./TasksScreen'),
  },
  {
    name: 'TaskList',
    path: 'tasks/list',
    roles: EVERYONE,
    load: () => import('./TaskListScreen'),
  },
  {
    name: 'TaskForm',
    path: 'tasks/edit/:id?',
    roles: STAFF,
    parse: { lat: Number, lng: Number },
    load: () => import('./TaskFormScreen'),
  },
];
