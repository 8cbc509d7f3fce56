import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Column, Grip, IconButton, Row, Text } from '../../components';
import { radius, space, themedStyles } from '../../config/theme';
import { SIDE_WIDTH } from '../useMapLayout';

const UNDER_SEARCH = 72;
const SLIDE = { duration: 200 };
const PULL = 48;

const useBackCloses = onClose =>
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => listener.remove();
    }, [onClose]),
  );

/**
 * The sheet of one thing on the map, which stays usable behind it: at the side of a wide
 * window, else at the foot, where its head is dragged up for more or down to close.
 */
const Panel = ({ frame, title, subtitle, badge, footer, children }) => {
  const { wide, foot, peek, room, onClose } = frame;
  const { t } = useTranslation();
  const styles = useStyles();
  const full = room - UNDER_SEARCH;
  const [raised, setRaised] = useState(false);
  const limit = useSharedValue(peek);
  const measured = useRef({ now: peek, atStart: peek }).current;
  const sized = useAnimatedStyle(() => ({ maxHeight: limit.value }));
  useBackCloses(onClose);

  const settle = up => {
    setRaised(up);
    limit.value = withTiming(up ? full : peek, SLIDE);
  };
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(!wide)
    .activeOffsetY([-8, 8])
    .onStart(() => (measured.atStart = measured.now))
    .onUpdate(({ translationY }) => {
      limit.value = Math.min(full, measured.atStart - translationY);
    })
    .onEnd(({ translationY }) => {
      if (translationY > PULL && !raised) onClose();
      else settle(Math.abs(translationY) > PULL ? translationY < 0 : raised);
    });

  return (
    <Animated.View
      role="region"
      aria-label={title}
      onLayout={event => (measured.now = event.nativeEvent.layout.height)}
      style={
        wide
          ? [styles.panel, styles.side, { maxHeight: full - foot }]
          : [
              styles.panel,
              styles.foot,
              { paddingBottom: foot + space.xs },
              sized,
            ]
      }
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          {!wide && <Grip margin={6} />}
          <Row style={styles.heading}>
            <Column fill gap={0}>
              <Text
                variant="title"
                role="heading"
                aria-level={2}
                numberOfLines={2}
              >
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="caption" color="muted" numberOfLines={2}>
                  {subtitle}
                </Text>
              )}
            </Column>
            {badge}
            <IconButton
              icon="close"
              color="muted"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
        </View>
      </GestureDetector>
      <ScrollView
        tabIndex={0}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </Animated.View>
  );
};

const useStyles = themedStyles(({ colors, shadow }) => ({
  panel: {
    position: 'absolute',
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  side: {
    top: UNDER_SEARCH,
    start: space.gutter,
    width: SIDE_WIDTH,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  foot: {
    start: 0,
    end: 0,
    bottom: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },

  heading: { paddingStart: space.gutter, paddingEnd: space.xs },
  scroller: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));

export default Panel;
