import {
  noteFinishedCollections,
  noteImportedCollections,
} from './collections.js';
import { discardRoutes, discards } from './discards.js';
import { formatRoutes } from './formatRoutes.js';
import { historyRoutes } from './historyRoutes.js';
import { ingestKeyRoutes, ingestKeys } from './ingestKeys.js';
import { plainRoutes } from './plainRoutes.js';
import { pruneTelemetry } from './retention.js';
import { silentSensors, staleVehicles } from './silences.js';
import { applyNewThreshold } from './threshold.js';

export default {
  resources: [ingestKeys, discards],
  routes: [
    ...ingestKeyRoutes,
    ...plainRoutes,
    ...formatRoutes,
    ...historyRoutes,
    ...discardRoutes,
  ],
  jobs: [
    { name: 'silent sensors', run: silentSensors.check },
    { name: 'stale vehicles', run: staleVehicles.check },
    { name: 'old readings and positions', runInSteps: pruneTelemetry },
  ],
  listeners: {
    settingsChanged: async (tx, previous) => {
      await applyNewThreshold(tx, previous);
      await silentSensors.applyNewLimit(tx, previous);
      await staleVehicles.applyNewLimit(tx, previous);
    },
    tasksChanged: noteFinishedCollections,
    historyImported: noteImportedCollections,
  },
};
