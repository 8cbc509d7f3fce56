import { defineResource } from './defineResource';

const routes = defineResource({ type: 'route', path: '/routes' });

export default routes;
