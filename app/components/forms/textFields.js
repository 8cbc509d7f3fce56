import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { parseTypedNumber } from '../../../domain/text';
import { space } from '../../config/theme';
import IconButton from '../IconButton';
import Input from '../Input';
import Text from '../Text';
import Field from './Field';

const BoundInput = ({
  controller: { field, fieldState },
  label,
  hint,
  optional,
  fill,
  ...input
}) => (
  <Field
    label={label}
    hint={hint}
    optional={optional}
    fill={fill}
    error={fieldState.error}
  >
    <Input
      ref={field.ref}
      label={label}
      invalid={fieldState.invalid}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...input}
    />
  </Field>
);

export const TextField = ({ control, name, ...props }) => (
  <BoundInput controller={useController({ control, name })} {...props} />
);

export const EmailField = props => (
  <TextField
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export const PasswordField = props => {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
          style={styles.reveal}
        />
      }
      {...props}
    />
  );
};

// Text that is no number stays text, so that the schema can say so.
const valueOf = text => {
  if (text.trim() === '') return null;
  const number = parseTypedNumber(text);
  return Number.isNaN(number) ? text : number;
};

/** A keypad with a minus sign and a point. The digit pads of iOS have no minus. */
export const SIGNED_KEYPAD = Platform.select({
  android: 'numeric',
  default: 'numbers-and-punctuation',
});

/** Holds a number, or null when blank. `signed` widens the keypad. */
export const NumberField = ({ control, name, unit, signed, ...props }) => {
  const controller = useController({ control, name });
  const value = controller.field.value ?? null;
  const [typed, setTyped] = useState('');
  return (
    <BoundInput
      controller={controller}
      {...(signed ? { keyboardType: SIGNED_KEYPAD } : { inputMode: 'numeric' })}
      value={valueOf(typed) === value ? typed : String(value ?? '')}
      onChangeText={text => {
        setTyped(text);
        controller.field.onChange(valueOf(text));
      }}
      trailing={unit && <Text color="muted">{unit}</Text>}
      {...props}
    />
  );
};

const styles = StyleSheet.create({ reveal: { marginEnd: -space.sm } });
