import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { Icon, Tap, Text } from '../components';
import { DRIVER, play } from '../components/motion';
import { radius, size, space, themedStyles } from '../config/theme';
import useIsRtl from '../i18n/useIsRtl';

// The active tab is this many times as wide as the others, to hold its label.
const ACTIVE_SHARE = 2.35;
const SPRING = { damping: 22, stiffness: 240, mass: 0.9 };

const TabPill = ({ tabs, state, navigation, insets }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const sign = useIsRtl() ? -1 : 1;
  const [width, setWidth] = useState(0);
  const slot = width / (tabs.length - 1 + ACTIVE_SHARE);

  const [position] = useState(() => new Animated.Value(state.index));
  useEffect(
    () =>
      play(
        Animated.spring(position, {
          toValue: state.index,
          ...SPRING,
          ...DRIVER,
        }),
        () => position.setValue(state.index),
      ),
    [position, state.index],
  );
  const slide = {
    transform: [{ translateX: Animated.multiply(position, slot * sign) }],
  };

  return (
    <View style={[styles.dock, { bottom: insets.bottom + space.md }]}>
      <View style={[styles.pill, { maxWidth: 100 + tabs.length * 70 }]}>
        <View
          role="tablist"
          style={styles.track}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          <Animated.View
            style={[styles.capsule, { width: slot * ACTIVE_SHARE }, slide]}
          />
          {tabs.map(({ name, icon }, index) => {
            const active = index === state.index;
            const label = t(`common.screen.${name}`);
            return (
              <Tap
                key={name}
                role="tab"
                label={label}
                aria-selected={active}
                onPress={() =>
                  navigation.navigate(name, state.routes[index].params)
                }
                style={[styles.tab, { flex: active ? ACTIVE_SHARE : 1 }]}
              >
                <Icon
                  name={active ? icon : `${icon}-outline`}
                  size={active ? 19 : 23}
                  color={active ? 'onCapsule' : 'onHeader'}
                />
                {active && (
                  <Text
                    weight="bold"
                    color="onCapsule"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.15}
                    style={styles.label}
                  >
                    {label}
                  </Text>
                )}
              </Tap>
            );
          })}
        </View>
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colors, shadow }) => ({
  dock: {
    position: 'absolute',
    start: size.tabBarInset,
    end: size.tabBarInset,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    width: '100%',
    height: size.tabBar,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.tabBar,
    boxShadow: shadow,
  },
  track: { flex: 1, flexDirection: 'row' },
  capsule: {
    position: 'absolute',
    start: 0,
    top: (size.tabBar - 40) / 2,
    height: 40,
    borderRadius: radius.pill,
    backgroundColor: colors.capsule,
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
}));

export default TabPill;
