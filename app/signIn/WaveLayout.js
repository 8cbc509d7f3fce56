import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useDispatch } from 'react-redux';
import { changeLocale } from '../../services/session';
import { Icon, LogoTile, Row, Tap, Text, useIsRtl } from '../components';
import { radius, size, space, themedStyles, useTheme } from '../config/theme';

const BACK_WAVE = 'M0 34C70 2 150 6 222 34S344 62 400 18V101H0Z';
const FRONT_WAVE = 'M0 66C64 34 136 38 208 62S338 92 400 50V101H0Z';

const LanguageSwitch = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const other = useIsRtl() ? 'en' : 'ar';
  return (
    <Tap onPress={() => dispatch(changeLocale(other))} style={styles.language}>
      <Icon name="globe-outline" size={18} color="onHeader" />
      <Text variant="label" color="onHeader">
        {t(`common.language.${other}`)}
      </Text>
    </Tap>
  );
};

/** The frame of the screens before sign-in: a navy top that ends in a wave. */
const WaveLayout = ({ title, subtitle, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView
        contentContainerStyle={styles.page}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View style={styles.top}>
          <Row spread style={styles.bar}>
            <Text variant="heading" color="onHeader">
              {t('common.appName')}
            </Text>
            <LanguageSwitch />
          </Row>
          <View style={styles.greeting}>
            <LogoTile size={72} />
            <Text
              variant="display"
              role="heading"
              color="onHeader"
              align="center"
            >
              {title}
            </Text>
            <Text color="onHeaderMuted" align="center" style={styles.subtitle}>
              {subtitle}
            </Text>
          </View>
          <Svg
            aria-hidden
            width="100%"
            height={90}
            viewBox="0 0 400 100"
            preserveAspectRatio="none"
            style={styles.wave}
          >
            <Path d={BACK_WAVE} fill={colors.logo} />
            <Path d={FRONT_WAVE} fill={colors.card} />
          </Svg>
        </View>
        <View
          style={[styles.form, { paddingBottom: insets.bottom + space.xl }]}
        >
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  statusBar: { backgroundColor: colors.header },
  page: { flexGrow: 1 },
  top: { flexGrow: 1, maxHeight: 460, backgroundColor: colors.header },
  bar: {
    paddingStart: space.xl,
    paddingEnd: space.gutter,
    paddingTop: space.md,
  },
  language: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.headerTile,
  },
  greeting: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
  },
  subtitle: { maxWidth: 360, marginTop: -space.sm },
  wave: { marginBottom: -1 },
  form: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: space.gutter,
    paddingHorizontal: space.xl,
    paddingTop: space.sm,
  },
}));

export default WaveLayout;
