import { photoRoutes } from './photoRoutes.js';

export default { routes: photoRoutes };
