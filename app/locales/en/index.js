import admin from './admin.json';
import alerts from './alerts.json';
import beneficiaries from './beneficiaries.json';
import common from './common.json';
import contractFigures from './contractFigures.json';
import contracts from './contracts.json';
import devices from './devices.json';
import home from './home.json';
import imports from './imports.json';
import map from './map.json';
import more from './more.json';
import myTasks from './myTasks.json';
import profile from './profile.json';
import records from './records.json';
import reports from './reports.json';
import routes from './routes.json';
import signIn from './signIn.json';
import tasks from './tasks.json';
import workforce from './workforce.json';
import zones from './zones.json';

export default {
  admin,
  alerts,
  beneficiaries,
  common,
  contractFigures,
  contracts,
  devices,
  home,
  imports,
  map,
  more,
  myTasks,
  profile,
  records,
  reports,
  routes,
  signIn,
  tasks,
  workforce,
  zones,
};
