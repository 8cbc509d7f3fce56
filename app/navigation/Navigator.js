import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useConnection } from '../../services/connection';
import { loadCharts } from '../components/charts';
import lazyPart from '../components/lazyPart';
import { useTheme } from '../config/theme';
import useIsRtl from '../i18n/useIsRtl';
import useResumeDraft from '../taskDetail/useResumeDraft';
import { HiddenWhenCovered, STACK_COVERING } from './covering';
import { linkingFor, stateFromUrl } from './linking';
import { partsFor, SCREENS, stackScreensFor, tabsFor } from './registry';
import { GUEST } from './roles';
import ScreenBoundary from './ScreenBoundary';
import TabPill from './TabPill';
import useNotificationTaps from './useNotificationTaps';
import { navigationRef, useRole } from './useOpen';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const HEADERLESS = { headerShown: false };
const PREFETCH_DELAY_MS = 1000;

const components = new Map(
  SCREENS.map(screen => [screen.name, lazyPart(screen.load)]),
);
const guarded = ({ children }) => (
  <HiddenWhenCovered>
    <ScreenBoundary>{children}</ScreenBoundary>
  </HiddenWhenCovered>
);

const Tabs = () => {
  const tabs = tabsFor(useRole());
  return (
    <Tab.Navigator
      screenOptions={HEADERLESS}
      screenLayout={guarded}
      tabBar={props => <TabPill tabs={tabs} {...props} />}
    >
      {tabs.map(({ name }) => (
        <Tab.Screen key={name} name={name} component={components.get(name)} />
      ))}
    </Tab.Navigator>
  );
};

// A browser fetches each screen's code apart, so fetch it all before the network goes.
// It never asks twice for a file that failed, so stop at the first failure.
const usePrefetch = role => {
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

/** The screens of one role. It starts at `startUrl` where that names one of them. */
const Navigator = ({ role, startUrl }) => {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const [ready, setReady] = useState(false);
  const [initialState] = useState(() => stateFromUrl(startUrl, role));
  const linking = useMemo(() => linkingFor(role), [role]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        ...DefaultTheme.colors,
        background: colors.page,
        card: colors.card,
      },
    }),
    [dark, colors],
  );
  usePrefetch(role);
  useNotificationTaps(ready && role !== GUEST);
  useResumeDraft(ready);

  const pageTitle = (_, route) =>
    [t(`common.screen.${route?.name}`, ''), t('common.appName')]
      .filter(Boolean)
      .join(' · ');

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={useIsRtl() ? 'rtl' : 'ltr'}
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: pageTitle }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        initialRouteName={linking.config.initialRouteName}
        screenOptions={{
          ...HEADERLESS,
          ...STACK_COVERING,
          contentStyle: { backgroundColor: colors.page },
        }}
        screenLayout={guarded}
      >
        {role !== GUEST && <Stack.Screen name="Tabs" component={Tabs} />}
        {stackScreensFor(role).map(({ name }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={components.get(name)}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigator;
