import { defineResource } from './defineResource';

const alerts = defineResource({ type: 'alert', path: '/alerts' });

export default alerts;
