import { View } from 'react-native';
import { radius, size, space, themedStyles } from '../config/theme';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

/** A chip with `selected` set, true or false, is announced as a checkbox. */
const Chip = ({
  label,
  count,
  icon,
  endIcon,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  accessibilityLabel,
  ...props
}) => {
  const styles = useStyles();
  const color = selected ? 'brand' : 'muted';
  return (
    <Tap
      role={role}
      label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="label"
          color={selected ? 'brand' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {count != null && (
          <Text variant="caption" weight="medium" color={color}>
            {count}
          </Text>
        )}
        {endIcon && <Icon name={endIcon} size={15} color={color} />}
      </View>
    </Tap>
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: 260,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: tones.brand.tint },
  label: { flexShrink: 1 },
}));

export default Chip;
