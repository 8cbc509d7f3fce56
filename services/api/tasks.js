import { defineResource } from './defineResource';

const tasks = defineResource({ type: 'task', path: '/tasks' });

export default tasks;
