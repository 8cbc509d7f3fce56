import { defineResource } from './defineResource';

const serviceLines = defineResource({
  type: 'service_line',
  path: '/service-lines',
});

export default serviceLines;
