import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../config/theme';
import Column from './Column';
import DialogHost from './DialogHost';
import Direction from './Direction';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

const TALL = ['92%'];
const SLIDE = { duration: 220 };

const Backing = ({ style }) => <View style={[style, useStyles().backing]} />;

const OpenSheet = ({
  title,
  subtitle,
  onClose,
  tall,
  flush,
  dim = true,
  footer,
  children,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + space.gutter;

  // An `onClose` that gives false keeps the sheet, so one dragged away comes back.
  const sheet = useRef(null);
  const closeOrReturn = async () => {
    if ((await onClose()) === false) sheet.current?.snapToIndex(0);
  };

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
        onPress={() => onClose()}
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
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView style={[styles.fill, dim && styles.scrim]}>
        <Direction>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onClose()}
              style={StyleSheet.absoluteFill}
            />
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
                onClose={closeOrReturn}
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
          </KeyboardAvoidingView>
          <DialogHost />
        </Direction>
      </GestureHandlerRootView>
    </Modal>
  );
};

const Grip = () => <View style={useStyles().grip} />;

/**
 * A bottom sheet as high as its content, which is mounted only while `visible`.
 * A `tall` one has a fixed height, and its children do their own scrolling.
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
  grip: {
    width: 46,
    height: 5,
    marginVertical: 10,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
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
