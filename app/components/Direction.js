import { Platform, StyleSheet, View } from 'react-native';
import useIsRtl from '../i18n/useIsRtl';

/** Lays its children out in the language's direction, or always left to right with `ltr`. */
const Direction = ({ ltr, style = styles.fill, ...props }) => {
  const direction = useIsRtl() && !ltr ? 'rtl' : 'ltr';
  return Platform.OS === 'web' ? (
    <View dir={direction} style={style} {...props} />
  ) : (
    <View style={[style, { direction }]} {...props} />
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default Direction;
