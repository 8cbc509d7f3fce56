import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useConnection } from '../../services/connection';
import { loadCharts } from '../components/charts';
import lazyPart from '../components/lazyPart';
import { partsFor, SCREENS } from './registry';
import { GUEST } from './roles';

const PREFETCH_DELAY_MS = 1000;

/** Each screen's component by name. Its code loads on first use. */
export const SCREEN_PARTS = new Map(
  SCREENS.map(screen => [screen.name, lazyPart(screen.load)]),
);

/** Asks for the code of the screen at a plain address, so that it loads while the cache is read. */
export const preloadScreenAt = path =>
  SCREEN_PARTS.get(SCREENS.find(screen => screen.path === path)?.name)
    ?.preload()
    // The screen itself reports a failure.
    .catch(() => {});

// A browser fetches each screen's code apart, so fetch it all before the network goes.
// It never asks twice for a file that failed, so stop at the first failure.
export const usePrefetch = role => {
  const { online } = useConnection();
  useEffect(() => {
    if (Platform.OS !== 'web' || role === GUEST || !online) return undefined;
    const loaders = [...partsFor(role).map(part => part.load), loadCharts];
    const loadInTurn = async () => {
      for (const load of loaders) await load();
    };
    const timer = setTimeout(
      () => loadInTurn().catch(() => {}),
      PREFETCH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [role, online]);
};
