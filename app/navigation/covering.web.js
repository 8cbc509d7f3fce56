import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

// The navigators would take a covered screen out of the layout, where its list measures
// nothing, mounts every row and loses its place. Here it stays, unseen and out of reach.
export const STACK_COVERING = { presentation: 'transparentModal' };

export const HiddenWhenCovered = ({ children }) => (
  <View style={[styles.fill, !useIsFocused() && styles.hidden]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
