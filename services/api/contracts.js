import { defineResource } from './defineResource';

const contracts = defineResource({ type: 'contract', path: '/contracts' });

export default contracts;
