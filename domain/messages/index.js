import alerts from './alerts.js';
import connection from './connection.js';
import contracts from './contracts.js';
import general from './general.js';
import imports from './imports.js';
import photos from './photos.js';
import reports from './reports.js';
import routes from './routes.js';
import shifts from './shifts.js';
import statement from './statement.js';
import tasks from './tasks.js';
import telemetry from './telemetry.js';
import terms from './terms.js';

const catalogues = [
  general,
  terms,
  alerts,
  connection,
  contracts,
  imports,
  photos,
  reports,
  routes,
  shifts,
  statement,
  tasks,
  telemetry,
];

const gather = locale => {
  const groups = {};
  for (const catalogue of catalogues) {
    for (const [group, entries] of Object.entries(catalogue[locale])) {
      groups[group] = { ...groups[group], ...entries };
    }
  }
  return groups;
};

/** The words that server and app share, as i18next resources. */
export const messages = { en: gather('en'), ar: gather('ar') };
