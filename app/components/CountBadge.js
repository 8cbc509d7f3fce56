import { View } from 'react-native';
import { radius, themedStyles } from '../config/theme';
import Text from './Text';

const CountBadge = ({ count, style }) => {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" weight="bold" color="onFill" align="center">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  badge: {
    minWidth: 19,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.badge,
  },
}));

export default CountBadge;
