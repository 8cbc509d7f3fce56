import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';

// The picker shows a wall clock. Running it in UTC keeps the phone's own zone,
// and its daylight saving gaps, from moving the value.
const toDate = (mode, value) => {
  if (value) {
    return new Date(
      mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`,
    );
  }
  const now = new Date();
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000);
};

const toValue = (mode, date) =>
  mode === 'date'
    ? date.toISOString().slice(0, 10)
    : date.toISOString().slice(11, 16);

/** Picks a `YYYY-MM-DD` date or an `HH:mm` time when its children are pressed. */
const DateTimePicker = ({
  mode,
  value,
  onChange,
  label,
  locale,
  disabled,
  children,
}) => {
  const [expanded, setExpanded] = useState(false);
  const picker = {
    mode,
    value: toDate(mode, value),
    timeZoneName: 'UTC',
    onValueChange: (event, date) => onChange(toValue(mode, date)),
  };

  const open = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...picker, is24Hour: true });
      return;
    }
    // iOS reports only changes, so what it first shows must be the value.
    if (!expanded && !value) onChange(toValue(mode, picker.value));
    setExpanded(!expanded);
  };

  return (
    <View>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityValue={{ text: value ?? '' }}
        disabled={disabled}
        onPress={open}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      {expanded && (
        <NativePicker
          {...picker}
          display="spinner"
          // Saudi phones default to the Hijri calendar; the app's dates are Gregorian.
          locale={`${locale ?? 'en'}@calendar=gregorian;numbers=latn`}
          style={styles.wheels}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  wheels: { alignSelf: 'center' },
});

export default DateTimePicker;
