import { View } from 'react-native';
import { size, space, themedStyles, typeScale } from '../config/theme';
import Tap from './Tap';
import Text from './Text';

// About how many large characters fit across a phone's card.
const LARGE_CHARACTERS = 28;

/** Two to four figures side by side: `[{label, value, tone?, onPress?}]`. */
const FigureRow = ({ figures }) => {
  const styles = useStyles();
  const crowded = figures.some(
    ({ value }) => String(value).length > LARGE_CHARACTERS / figures.length,
  );
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, tone, onPress }, index) => (
        <Tap
          key={label}
          label={`${label}: ${value}`}
          onPress={onPress}
          style={[styles.figure, index > 0 && styles.ruled]}
        >
          <Text variant="caption" color="muted" align="center">
            {label}
          </Text>
          <Text
            variant="title"
            tone={tone}
            align="center"
            style={crowded && styles.small}
          >
            {value}
          </Text>
        </Tap>
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  // The label is read first and shown under its figure.
  figure: {
    flex: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    minHeight: size.target,
    paddingHorizontal: space.xs,
  },
  small: {
    fontSize: typeScale.body.fontSize,
    lineHeight: typeScale.heading.lineHeight,
  },
  ruled: { borderStartWidth: 1, borderColor: colors.border },
}));

export default FigureRow;
