import { useController } from 'react-hook-form';
import { radius, space, themedStyles } from '../../config/theme';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import Icon from '../Icon';
import Row from '../Row';
import SwitchRow from '../SwitchRow';
import Tap from '../Tap';
import Text from '../Text';
import Field from './Field';

export const SwitchField = ({ control, name, label, hint, disabled }) => {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error}>
      <SwitchRow
        title={label}
        subtitle={hint}
        value={field.value}
        onChange={field.onChange}
        disabled={disabled}
        style={styles.switch}
      />
    </Field>
  );
};

const ChoiceTile = ({ label, icon, selected, role = 'radio', ...props }) => {
  const styles = useStyles();
  return (
    <Tap
      role={role}
      label={label}
      aria-checked={selected}
      style={[styles.tile, selected && styles.selected]}
      {...props}
    >
      {icon && (
        <Icon name={icon} size={24} color={selected ? 'brand' : 'muted'} />
      )}
      <Text
        variant="caption"
        weight="medium"
        color={selected ? 'brand' : 'text'}
        align="center"
      >
        {label}
      </Text>
    </Tap>
  );
};

/** A few `options`, all in view: chips, or `tiles` with icons. */
export const ChoiceField = ({
  control,
  name,
  options,
  multiple,
  tiles,
  disabled,
  onPick,
  ...frame
}) => {
  const { field, fieldState } = useController({ control, name });
  const chosen = multiple ? (field.value ?? []) : [field.value];
  const toggled = value =>
    chosen.includes(value)
      ? chosen.filter(other => other !== value)
      : [...chosen, value];
  const [Group, Choice] = tiles ? [Row, ChoiceTile] : [ChipRow, Chip];
  return (
    <Field error={fieldState.error} {...frame}>
      <Group
        wrap
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={frame.label}
        {...(tiles && { align: 'stretch' })}
      >
        {options.map(({ value, label, icon }) => (
          <Choice
            key={value}
            role={multiple ? 'checkbox' : 'radio'}
            label={label}
            icon={icon}
            selected={chosen.includes(value)}
            disabled={disabled}
            onPress={() => {
              field.onChange(multiple ? toggled(value) : value);
              onPick?.(value);
            }}
          />
        ))}
      </Group>
    </Field>
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  switch: { minHeight: 44, paddingHorizontal: 0, paddingVertical: 0 },
  tile: {
    flexGrow: 1,
    flexBasis: 88,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: tones.brand.tint },
}));
