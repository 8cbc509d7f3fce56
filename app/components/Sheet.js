import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../config/theme';
import Column from './Column';
import DialogHost from './DialogHost';
import Direction from './Direction';
import Grip from './Grip';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';
import useSheetExit, { SLIDE } from './useSheetExit';

const TALL = ['92%'];

const Backing = ({ style }) => <View style={[style, useStyles().backing]} />;

const Scrim = ({ leaving, onPress }) => {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.value = withTiming(leaving ? 0 : 1, SLIDE);
  }, [leaving, opacity]);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fade]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onPress}
        style={styles.fill}
      />
    </Animated.View>
  );
};

const OpenSheet = ({
  ref,
  title,
  subtitle,
  onClose,
  unsaved,
  tall,
  flush,
  footer,
  children,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + space.gutter;

  const { sheet, leaving, dismiss, dragged } = useSheetExit({
    onClose,
    unsaved,
  });
  useImperativeHandle(ref, () => ({ dismiss }));

  const heading = (
    <Row style={styles.heading}>
      <Column fill gap={0}>
        <Text variant="title" role="heading" aria-level={2} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text color="muted">{subtitle}</Text>}
      </Column>
      <IconButton
        icon="close"
        color="muted"
        label={t('common.close')}
        onPress={dismiss}
      />
    </Row>
  );
  const ending = footer && <View style={styles.footer}>{footer}</View>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismiss}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Direction>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <Scrim leaving={leaving} onPress={dismiss} />
            <View style={styles.column}>
              <BottomSheet
                ref={sheet}
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                // Otherwise a browser scrolls the clipped container to the focused control.
                detached
                enablePanDownToClose
                enableContentPanningGesture={false}
                enableDynamicSizing={!tall}
                snapPoints={tall ? TALL : undefined}
                animationConfigs={SLIDE}
                topInset={insets.top + space.xl}
                backgroundComponent={Backing}
                handleComponent={Grip}
                onClose={dragged}
              >
                {tall ? (
                  <View style={[styles.fill, { paddingBottom }]}>
                    {heading}
                    <View style={styles.fill}>{children}</View>
                    {ending}
                  </View>
                ) : (
                  <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                    <View style={{ paddingBottom }}>
                      {heading}
                      <View style={!flush && styles.content}>{children}</View>
                      {ending}
                    </View>
                  </BottomSheetScrollView>
                )}
              </BottomSheet>
            </View>
            {/* A second tap must not reach a sheet on its way out. */}
            {leaving && <View style={StyleSheet.absoluteFill} />}
          </KeyboardAvoidingView>
          <DialogHost />
        </Direction>
      </GestureHandlerRootView>
    </Modal>
  );
};

/**
 * A bottom sheet as high as its content, which is mounted only while `visible`.
 * A `tall` one has a fixed height, and its children do their own scrolling. While it holds
 * something `unsaved`, leaving asks first. `ref.dismiss()` slides it away, then calls `onClose`.
 */
const Sheet = ({ visible = true, ...props }) =>
  visible ? <OpenSheet {...props} /> : null;

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  backing: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },

  heading: {
    paddingStart: space.gutter,
    paddingEnd: space.xs,
    paddingBottom: space.sm,
  },
  content: { gap: space.md, paddingHorizontal: space.gutter },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.gutter,
  },
}));

export default Sheet;
