import { useIsFocused } from '@react-navigation/native';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StatusBar,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space, themedStyles, useTheme } from '../config/theme';
import OfflineBanner from './OfflineBanner';
import { BrandHeader, InnerHeader } from './ScreenHeader';
import useBottomSpace, { useIsTabScreen } from './useBottomSpace';
import usePullToRefresh from './usePullToRefresh';

const SHEET_OVERLAP = 30;

const FocusedStatusBar = ({ light }) =>
  useIsFocused() && (
    <StatusBar barStyle={light ? 'light-content' : 'dark-content'} />
  );

/**
 * The frame of every signed-in screen. From the top: the header (`title`, `subtitle`,
 * `actions`), `tabs`, the offline banner, `toolbar`, `hero`, the children and `footer`.
 * With `scroll={false}` the children fill the rest, unpadded: a list or a map.
 */
const Screen = ({
  title,
  subtitle,
  actions,
  tabs,
  toolbar,
  hero,
  footer,
  floating,
  wide,
  scroll = true,
  scrollRef,
  onRefresh,
  children,
}) => {
  const styles = useStyles();
  const { dark } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isTab = useIsTabScreen();
  const bottomSpace = useBottomSpace();
  const pull = usePullToRefresh(onRefresh);
  const column = [styles.column, wide && styles.wide];
  const Header = isTab ? BrandHeader : InnerHeader;
  const paddingBottom =
    space.xl + (footer ? 0 : bottomSpace) + (floating ? 66 : 0);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <FocusedStatusBar light={isTab || dark} />
      <View
        style={[isTab ? styles.navy : styles.bar, { paddingTop: insets.top }]}
      >
        <View style={column}>
          <Header title={title} subtitle={subtitle} actions={actions} />
        </View>
      </View>
      {tabs && (
        <View style={styles.bar}>
          <View
            style={
              wide
                ? column
                : [styles.tabs, { minWidth: Math.min(width, size.column) }]
            }
          >
            {tabs}
          </View>
        </View>
      )}
      <OfflineBanner wide={wide} />
      {toolbar && <View style={[column, styles.toolbar]}>{toolbar}</View>}
      <View style={styles.fill}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl {...pull} />}
          >
            {hero && (
              <View style={styles.navy}>
                <View style={[column, styles.hero]}>{hero}</View>
              </View>
            )}
            <View style={hero && styles.sheet}>
              <View style={[column, styles.content, { paddingBottom }]}>
                {children}
              </View>
            </View>
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {floating && (
          <View style={styles.overlay}>
            <View style={[column, styles.floating]}>{floating}</View>
          </View>
        )}
      </View>
      {footer && (
        <View style={[styles.footerBar, { paddingBottom: bottomSpace }]}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  wide: { maxWidth: '100%' },
  // A mouse cannot swipe, so tabs outgrow the column before they scroll.
  tabs: { maxWidth: '100%', alignSelf: 'center' },
  navy: { backgroundColor: colors.header },
  bar: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  toolbar: {
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
  },
  hero: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: SHEET_OVERLAP + space.gutter,
  },
  sheet: {
    marginTop: -SHEET_OVERLAP,
    paddingTop: space.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  content: { gap: space.gutter, padding: space.gutter },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  floating: { flex: 1, pointerEvents: 'box-none' },
  footerBar: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
}));

export default Screen;
