import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

// The browser's own input lies unseen over the face, and takes its clicks and keys.
const DateTimePicker = ({ mode, value, onChange, label, locale, children }) => {
  const [focused, setFocused] = useState(false);
  return (
    <View style={focused && styles.focused}>
      <View aria-hidden>{children}</View>
      <input
        type={mode}
        aria-label={label}
        lang={locale}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value ?? ''}
        onChange={({ target }) => target.value && onChange(target.value)}
        onClick={({ target }) => target.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={overlay}
      />
    </View>
  );
};

const overlay = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

const styles = StyleSheet.create({
  focused: { outlineStyle: 'auto', outlineWidth: 1 },
});

export default DateTimePicker;
