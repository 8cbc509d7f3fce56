import * as features from '../features';
import { TABS } from './places';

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

const BY_NAME = new Map(SCREENS.map(screen => [screen.name, screen]));

export const canOpen = (role, name) =>
  Boolean(BY_NAME.get(name)?.roles.includes(role));

const placesOnBar = role =>
  TABS[role === 'worker' ? 'worker' : 'staff'].filter(tab =>
    canOpen(role, tab.name),
  );

export const tabsFor = role =>
  placesOnBar(role).map(tab => ({ ...BY_NAME.get(tab.name), ...tab }));

export const isTab = (role, name) =>
  placesOnBar(role).some(tab => tab.name === name);

export const stackScreensFor = role =>
  SCREENS.filter(openTo(role)).filter(screen => !isTab(role, screen.name));

/** Everything that loads on demand for a role. */
export const partsFor = role =>
  [...SCREENS, ...PROFILE_SECTIONS].filter(openTo(role));
