import { View } from 'react-native';
import { radius, space, themedStyles } from '../config/theme';
import Icon from './Icon';
import Row from './Row';
import Tap from './Tap';
import Text from './Text';

/** A translucent figure for a `Screen`'s `hero`. Tiles share their `Row`. */
const HeroTile = ({ label, value, note, icon, onPress }) => {
  const styles = useStyles();
  return (
    <Tap
      label={[`${label}: ${value}`, note].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.figureOnTop}>
        <Text variant="caption" weight="medium" color="onHeader">
          {label}
        </Text>
        <Row spread>
          <Text variant="figure" color="onHeader">
            {value}
          </Text>
          {icon && <Icon name={icon} color="onHeaderMuted" />}
        </Row>
      </View>
      {Boolean(note) && (
        <Text variant="caption" color="onHeaderMuted">
          {note}
        </Text>
      )}
    </Tap>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    padding: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.headerTile,
  },
  // The label is still read first.
  figureOnTop: { flexDirection: 'column-reverse' },
}));

export default HeroTile;
