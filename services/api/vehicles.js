import { defineResource } from './defineResource';

const vehicles = defineResource({ type: 'vehicle', path: '/vehicles' });

export default vehicles;
