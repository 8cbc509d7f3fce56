import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../config/theme';
import Text from './Text';

/** A stop's place in its route, for the start of a row. */
const StopNumber = ({ order }) => (
  <View
    style={[styles.disc, { backgroundColor: useTheme().tones.accent.tint }]}
  >
    <Text variant="heading" tone="accent" align="center">
      {order}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  disc: {
    minWidth: 40,
    minHeight: 40,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

export default StopNumber;
