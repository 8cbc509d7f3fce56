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

/**
 * Picks a `YYYY-MM-DD` date or an `HH:mm` time when its children are pressed.
 * iOS has wheels but no dialog, so they go in a `Frame`, which takes `onApply` and `onClose`.
 */
const DateTimePicker = ({
  mode,
  value,
  onChange,
  label,
  locale,
  Frame,
  children,
}) => {
  const [onWheels, setOnWheels] = useState(null);
  const shared = { mode, timeZoneName: 'UTC' };
  const choose = date => onChange(toValue(mode, date));

  const open = () => {
    Keyboard.dismiss();
    const start = toDate(mode, value);
    if (Platform.OS !== 'android') return setOnWheels(start);
    return DateTimePickerAndroid.open({
      ...shared,
      value: start,
      is24Hour: true,
      onValueChange: (event, date) => choose(date),
    });
  };

  return (
    <View>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityValue={{ text: value ?? '' }}
        onPress={open}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      {onWheels && (
        <Frame
          title={label}
          onApply={() => choose(onWheels)}
          onClose={() => setOnWheels(null)}
        >
          <NativePicker
            {...shared}
            value={onWheels}
            onValueChange={(event, date) => setOnWheels(date)}
            display="spinner"
            // Saudi phones default to the Hijri calendar; the app's dates are Gregorian.
            locale={`${locale}@calendar=gregorian;numbers=latn`}
            style={styles.wheels}
          />
        </Frame>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  wheels: { alignSelf: 'center' },
});

export default DateTimePicker;
