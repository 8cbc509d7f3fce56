import { defineResource } from './defineResource';

const users = defineResource({ type: 'user', path: '/users' });

export default users;
