import { View } from 'react-native';
import { space } from '../config/theme';

/** Children one under another. `fill` takes the room that its parent has left. */
const Column = ({ gap = space.md, fill, style, ...props }) => (
  <View style={[{ gap }, fill && { flex: 1, minWidth: 0 }, style]} {...props} />
);

export default Column;
