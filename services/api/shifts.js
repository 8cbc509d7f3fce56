import { defineResource } from './defineResource';

const shifts = defineResource({ type: 'shift', path: '/shifts' });

export default shifts;
