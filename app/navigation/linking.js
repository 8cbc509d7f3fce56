import { getStateFromPath } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { stackScreensFor, tabsFor } from './registry';
import { GUEST } from './roles';

const BASE_PATH = 'app';

const pathsOf = screens =>
  Object.fromEntries(
    screens.map(({ name, path, parse }) => [name, { path, parse }]),
  );

export const linkingFor = role => ({
  prefixes: [],
  config: {
    path: BASE_PATH,
    initialRouteName: role === GUEST ? 'SignIn' : 'Tabs',
    screens: {
      ...(role !== GUEST && { Tabs: { screens: pathsOf(tabsFor(role)) } }),
      ...pathsOf(stackScreensFor(role)),
    },
  },
});

/** The navigation state that an address names, if this role has such a screen. */
export const stateFromUrl = (url, role) => {
  const path = url.replace(/^\w+:\/\/[^/]*/, '').replace(/#.*/, '');
  return getStateFromPath(path, linkingFor(role).config);
};

export const OpeningUrl = createContext('');

/** The secret of a set-up or password link. It stays out of route params, which enter the URL. */
export const useLinkToken = () => useContext(OpeningUrl).split('#')[1] ?? '';
