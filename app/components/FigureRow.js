import { View } from 'react-native';
import { size, space, themedStyles } from '../config/theme';
import Tap from './Tap';
import Text from './Text';

/** Two to four figures side by side: `[{label, value, tone?, onPress?}]`. */
const FigureRow = ({ figures }) => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, tone, onPress }, index) => (
        <Tap
          key={label}
          label={`${label}: ${value}`}
          onPress={onPress}
          style={[styles.figure, index > 0 && styles.ruled]}
        >
          <Text variant="title" tone={tone} align="center">
            {value}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {label}
          </Text>
        </Tap>
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  figure: { flex: 1, minHeight: size.target, paddingHorizontal: space.xs },
  ruled: { borderStartWidth: 1, borderColor: colors.border },
}));

export default FigureRow;
