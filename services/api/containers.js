import { defineResource } from './defineResource';

const containers = defineResource({ type: 'container', path: '/containers' });

export default containers;
