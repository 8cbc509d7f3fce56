import { View } from 'react-native';
import { radius, size, space, themedStyles } from '../config/theme';
import useFormat from '../i18n/useFormat';
import { weeksOf } from './months';
import Tap from './Tap';
import Text from './Text';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** `renderDay(day)` draws under each day's number, and `describeDay(day)` says the same aloud. */
const MonthGrid = ({ month, selected, onSelect, renderDay, describeDay }) => {
  const styles = useStyles();
  const format = useFormat();
  const today = format.today();

  const cell = day => (
    <Tap
      key={day}
      testID="month-day"
      label={format.list(
        [format.date(day), describeDay?.(day)].filter(Boolean),
      )}
      onPress={onSelect && (() => onSelect(day))}
      style={[
        styles.cell,
        styles.day,
        day === today && styles.today,
        day === selected && styles.selected,
      ]}
    >
      <Text variant="label" color={day === today ? 'brand' : 'text'}>
        {Number(day.slice(8))}
      </Text>
      {renderDay?.(day)}
    </Tap>
  );

  return (
    <View style={styles.grid}>
      <View style={styles.week}>
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="caption"
            color="muted"
            align="center"
            numberOfLines={1}
            style={styles.cell}
          >
            {format.weekday(weekday)}
          </Text>
        ))}
      </View>
      {weeksOf(month).map(week => (
        <View key={week.find(Boolean)} style={styles.week}>
          {week.map((day, index) =>
            day ? cell(day) : <View key={index} style={styles.cell} />,
          )}
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  // It reaches into its card's padding, so a day is 44 wide on a 360 px phone.
  grid: { gap: 2, marginHorizontal: -space.sm },
  week: { flexDirection: 'row' },
  cell: { width: `${100 / 7}%` },
  day: {
    minHeight: size.target,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.outline },
  selected: { borderColor: colors.brand, backgroundColor: tones.brand.tint },
}));

export default MonthGrid;
