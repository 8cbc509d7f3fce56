import { StyleSheet, View } from 'react-native';
import { space } from '../config/theme';
import CountBadge from './CountBadge';
import IconTile from './IconTile';
import Tap from './Tap';
import Text from './Text';

/** Four columns of `[{title, icon, tone?, badge?, onPress}]`. */
const IconGrid = ({ items }) => (
  <View style={styles.grid}>
    {items.map(({ title, icon, tone, badge, onPress }) => (
      <Tap key={title} onPress={onPress} style={styles.item}>
        <View>
          <IconTile round icon={icon} tone={tone} size={48} />
          <CountBadge count={badge} style={styles.badge} />
        </View>
        <Text
          variant="caption"
          weight="medium"
          align="center"
          numberOfLines={2}
        >
          {title}
        </Text>
      </Tap>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.gutter,
    marginHorizontal: -space.sm,
  },
  item: { width: '25%', alignItems: 'center', gap: 6 },
  badge: { position: 'absolute', top: -4, end: -6 },
});

export default IconGrid;
