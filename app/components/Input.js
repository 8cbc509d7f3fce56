import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { fonts, radius, space, themedStyles, useTheme } from '../config/theme';
import useIsRtl from '../i18n/useIsRtl';
import Icon from './Icon';

/** The box of every field. */
export const InputBox = ({ icon, invalid, focused, trailing, children }) => {
  const styles = useStyles();
  return (
    <View
      style={[styles.box, focused && styles.focused, invalid && styles.invalid]}
    >
      {icon && <Icon name={icon} color="muted" />}
      {children}
      {trailing}
    </View>
  );
};

/** A text input outside a form. In a form, use `TextField`. */
const Input = ({ label, icon, invalid, trailing, onBlur, style, ...props }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const textAlign = useIsRtl() ? 'right' : 'left';
  return (
    <InputBox
      icon={icon}
      invalid={invalid}
      focused={focused}
      trailing={trailing}
    >
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={1.6}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { textAlign },
          style,
        ]}
        {...props}
      />
    </InputBox>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.brand,
    boxShadow: `0 0 0 1px ${colors.brand}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    // A smaller size makes phone browsers zoom in on focus.
    fontSize: 16,
    fontFamily: fonts.regular,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: 10, textAlignVertical: 'top' },
}));

export default Input;
