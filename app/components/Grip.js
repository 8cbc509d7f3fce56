import { View } from 'react-native';
import { radius, themedStyles } from '../config/theme';

/** The bar by which a sheet is dragged. */
const Grip = ({ margin = 10 }) => (
  <View style={[useStyles().grip, { marginVertical: margin }]} />
);

const useStyles = themedStyles(({ colors }) => ({
  grip: {
    width: 46,
    height: 5,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
}));

export default Grip;
