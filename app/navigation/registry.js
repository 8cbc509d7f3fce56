import * as admin from '../admin/screens';
import * as alerts from '../alerts/screens';
import * as beneficiaries from '../beneficiaries/screens';
import * as contractFigures from '../contractFigures/screens';
import * as contracts from '../contracts/screens';
import * as devices from '../devices/screens';
import * as home from '../home/screens';
import * as imports from '../imports/screens';
import * as map from '../map/screens';
import * as more from '../more/screens';
import * as myTasks from '../myTasks/screens';
import * as profile from '../profile/screens';
import * as records from '../records/screens';
import * as reports from '../reports/screens';
import * as routes from '../routes/screens';
import * as signIn from '../signIn/screens';
import * as tasks from '../tasks/screens';
import * as workforce from '../workforce/screens';
import * as zones from '../zones/screens';
import { TABS } from './places';
import { GUEST } from './roles';

// A feature's `screens.js` exports its screens, `[{name, path, roles, load, parse?}]`. It may
// also export `profileSection` (`{roles, load}`) and the hook `useSignOutWarning`.
const FEATURES = [
  admin,
  alerts,
  beneficiaries,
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
];

const openTo = role => part => part.roles.includes(role);

export const SCREENS = FEATURES.flatMap(feature => feature.default);

export const PROFILE_SECTIONS = FEATURES.flatMap(
  feature => feature.profileSection ?? [],
);

/** Gives the text to confirm before signing out, or null. */
export const useSignOutWarning =
  FEATURES.find(feature => feature.useSignOutWarning)?.useSignOutWarning ??
  (() => null);

const screenFor = (role, name) =>
  SCREENS.filter(openTo(role)).find(screen => screen.name === name);

export const canOpen = (role, name) => Boolean(screenFor(role, name));

export const tabsFor = role =>
  role === GUEST
    ? []
    : TABS[role === 'worker' ? 'worker' : 'staff']
        .filter(tab => canOpen(role, tab.name))
        .map(tab => ({ ...screenFor(role, tab.name), ...tab }));

export const isTab = (role, name) =>
  tabsFor(role).some(tab => tab.name === name);

export const stackScreensFor = role =>
  SCREENS.filter(openTo(role)).filter(screen => !isTab(role, screen.name));

/** Everything that loads on demand for a role. */
export const partsFor = role =>
  [...SCREENS, ...PROFILE_SECTIONS].filter(openTo(role));
