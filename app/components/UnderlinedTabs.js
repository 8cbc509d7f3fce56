import { useEffect, useRef, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { radius, size, space, themedStyles } from '../config/theme';
import useFormat from '../i18n/useFormat';
import useIsRtl from '../i18n/useIsRtl';
import Tap from './Tap';
import Text from './Text';

// So many tabs give up their padding to fit across a small phone.
const FIT_ACROSS = 5;

/** Scrolls the active tab toward the middle, which also shows what lies beyond it. */
const useCentring = (tabs, value) => {
  const rtl = useIsRtl();
  const ref = useRef();
  // Widths, since a browser reports no layout for a tab that has only moved.
  const [widths, setWidths] = useState({});
  const [barWidth, setBarWidth] = useState(0);
  const [lineWidth, setLineWidth] = useState(0);
  const at = tabs.findIndex(tab => tab.value === value);
  const fromStart = tabs
    .slice(0, at)
    .reduce((sum, tab) => sum + widths[tab.value], widths[value] / 2);

  useEffect(() => {
    if (Number.isNaN(fromStart) || !barWidth || lineWidth <= barWidth) return;
    const offset = fromStart - barWidth / 2;
    // Browsers count a right-to-left offset down from the right edge.
    const rightEdge = Platform.OS === 'web' ? 0 : lineWidth - barWidth;
    ref.current.scrollTo({ x: rtl ? rightEdge - offset : offset });
  }, [barWidth, lineWidth, fromStart, rtl]);
  return {
    bar: {
      ref,
      onLayout: event => setBarWidth(event.nativeEvent.layout.width),
      onContentSizeChange: setLineWidth,
    },
    place:
      tab =>
      ({ nativeEvent: { layout } }) =>
        setWidths(known => ({ ...known, [tab]: layout.width })),
  };
};

/** `tabs` is `[{value, label, count?}]`. They share the width, and scroll when they must. */
const UnderlinedTabs = ({ tabs, value, onChange }) => {
  const styles = useStyles();
  const format = useFormat();
  const { bar, place } = useCentring(tabs, value);
  return (
    <ScrollView
      {...bar}
      horizontal
      role="tablist"
      testID="screen-tabs"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.line}
    >
      {tabs.map(tab => {
        const active = tab.value === value;
        return (
          <Tap
            key={tab.value}
            role="tab"
            aria-selected={active}
            onPress={() => onChange(tab.value)}
            onLayout={place(tab.value)}
            style={[styles.tab, tabs.length <= FIT_ACROSS && styles.snug]}
          >
            <Text variant="label" color={active ? 'brand' : 'muted'}>
              {tab.label}
            </Text>
            {tab.count != null && (
              <View style={[styles.count, active && styles.activeCount]}>
                <Text
                  variant="caption"
                  weight="medium"
                  tone={active ? 'brand' : 'neutral'}
                >
                  {format.number(tab.count)}
                </Text>
              </View>
            )}
            {active && <View style={styles.underline} />}
          </Tap>
        );
      })}
    </ScrollView>
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  bar: { flexGrow: 0, flexShrink: 0 },
  line: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
  },
  snug: { minWidth: size.target, paddingHorizontal: space.xs },
  count: {
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.tint,
  },
  activeCount: { backgroundColor: tones.brand.tint },
  underline: {
    position: 'absolute',
    bottom: 0,
    start: space.sm,
    end: space.sm,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.brand,
  },
}));

export default UnderlinedTabs;
