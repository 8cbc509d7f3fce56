import * as features from '../features';
import { TABS } from './places';
import { GUEST } from './roles';

const FEATURES = Object.values(features);

const openTo = role => part => part.roles.includes(role);

export const SCREENS = FEATURES.flatMap(feature => feature.default);

export const PROFILE_SECTIONS = FEATURES.flatMap(
  feature => feature.profileSection ?? [],
);

/** Gives the text to confirm before signing out, or null. */
export const { useSignOutWarning } = FEATURES.find(
  feature => feature.useSignOutWarning,
);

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
