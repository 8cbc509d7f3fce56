import { ActivityIndicator } from 'react-native';
import { radius, space, themedStyles, useTheme } from '../config/theme';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

const INK = {
  primary: 'onBrand',
  success: 'onBrand',
  secondary: 'brand',
  danger: 'danger',
  plain: 'brand',
};

/** `fill` shares a row's width with its neighbours. */
const Button = ({
  title,
  icon,
  variant = 'primary',
  large,
  fill,
  loading,
  disabled,
  label = title,
  style,
  ...props
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INK[variant];
  return (
    <Tap
      label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[variant],
        large && styles.large,
        fill && styles.fill,
        style,
      ]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!loading && icon && (
        <Icon name={icon} color={ink} size={large ? 24 : 19} />
      )}
      <Text
        variant={large ? 'title' : 'label'}
        weight="bold"
        color={ink}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </Tap>
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  button: {
    minHeight: 48,
    minWidth: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  large: { minHeight: 60 },
  fill: { flex: 1 },
  title: { flexShrink: 1 },
  primary: { backgroundColor: colors.brand },
  success: { backgroundColor: colors.success },
  secondary: { backgroundColor: tones.brand.tint },
  danger: { backgroundColor: tones.danger.tint },
  plain: { minHeight: 44, paddingHorizontal: space.sm },
}));

export default Button;
