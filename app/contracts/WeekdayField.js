import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field, Row, Tap, Text, useFormat } from '../components';
import { radius, size, space, themedStyles } from '../config/theme';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** The week as seven boxes in a row. */
const WeekdayField = ({ control, ...frame }) => {
  const styles = useStyles();
  const format = useFormat();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const isOn = weekday => field.value.includes(weekday);
  const toggle = pressed =>
    field.onChange(
      WEEK.filter(weekday => isOn(weekday) !== (weekday === pressed)),
    );
  return (
    <Field error={fieldState.error} {...frame}>
      <Row gap={0} role="group" aria-label={frame.label} style={styles.week}>
        {WEEK.map(weekday => (
          <Tap
            key={weekday}
            role="checkbox"
            label={format.weekday(weekday, 'long')}
            aria-checked={isOn(weekday)}
            onPress={() => toggle(weekday)}
            style={styles.target}
          >
            <View style={[styles.day, isOn(weekday) && styles.chosen]}>
              <Text
                variant="caption"
                weight="medium"
                color={isOn(weekday) ? 'onBrand' : 'text'}
              >
                {format.weekday(weekday)}
              </Text>
            </View>
          </Tap>
        ))}
      </Row>
    </Field>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  // It reaches into its card's padding, so a day is 44 wide on a 360 px phone.
  week: { marginHorizontal: -space.sm },
  target: { flex: 1, paddingHorizontal: 1 },
  day: {
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brand },
}));

export default WeekdayField;
