import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../config/theme';
import useIsRtl from '../i18n/useIsRtl';
import useResumeDraft from '../taskDetail/useResumeDraft';
import { HiddenWhenCovered, STACK_COVERING } from './covering';
import { linkingFor, stateFromUrl } from './linking';
import { stackScreensFor, tabsFor } from './registry';
import { GUEST } from './roles';
import ScreenBoundary from './ScreenBoundary';
import { SCREEN_PARTS, usePrefetch } from './screenParts';
import TabPill from './TabPill';
import useNotificationTaps from './useNotificationTaps';
import { navigationRef, useRole } from './useOpen';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const HEADERLESS = { headerShown: false };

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
        <Tab.Screen key={name} name={name} component={SCREEN_PARTS.get(name)} />
      ))}
    </Tab.Navigator>
  );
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
            component={SCREEN_PARTS.get(name)}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigator;
