import { resourceRoutes } from '../records/resourceRoutes.js';
import { setupRoutes } from './organisations.js';
import { passwordRoutes } from './passwordRoutes.js';
import { pruneSignIns } from './sessions.js';
import { settings, settingsRoutes } from './settings.js';
import { signInRoutes } from './signInRoutes.js';
import { teams } from './teams.js';
import { userRoutes } from './userRoutes.js';
import { users } from './users.js';

export default {
  resources: [users, teams, settings],
  routes: [
    ...setupRoutes,
    ...signInRoutes,
    ...passwordRoutes,
    ...userRoutes,
    ...settingsRoutes,
    ...resourceRoutes(teams),
  ],
  jobs: [{ name: 'prune sign-ins', run: pruneSignIns }],
};
