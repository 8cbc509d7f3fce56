import { defineResource } from './defineResource';

const facilities = defineResource({ type: 'facility', path: '/facilities' });

export default facilities;
