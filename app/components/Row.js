import { View } from 'react-native';
import { space } from '../config/theme';

/** Children side by side. `spread` pushes them to the two ends. */
const Row = ({
  gap = space.sm,
  align = 'center',
  spread,
  wrap,
  style,
  ...props
}) => (
  <View
    style={[
      { flexDirection: 'row', alignItems: align, gap },
      spread && { justifyContent: 'space-between' },
      wrap && { flexWrap: 'wrap' },
      style,
    ]}
    {...props}
  />
);

export default Row;
