import { defineResource } from './defineResource';

const zones = defineResource({ type: 'zone', path: '/zones' });

export default zones;
