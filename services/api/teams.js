import { defineResource } from './defineResource';

const teams = defineResource({ type: 'team', path: '/teams' });

export default teams;
