import { myTasksRoute } from './myTasks.js';
import { stopsRoute } from './stops.js';

export default { routes: [myTasksRoute, stopsRoute] };
