import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../config/theme';

/** Chips on one scrolling line that runs through the gutter, or on several with `wrap`. */
const ChipRow = ({ wrap, children, ...props }) =>
  wrap ? (
    <View style={styles.wrapped} {...props}>
      {children}
    </View>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
      {...props}
    >
      {children}
    </ScrollView>
  );

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  line: { gap: space.sm, paddingHorizontal: space.gutter },
});

export default ChipRow;
