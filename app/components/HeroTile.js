import { View } from 'react-native';
import { radius, space, themedStyles } from '../config/theme';
import Icon from './Icon';
import Row from './Row';
import Tap from './Tap';
import Text from './Text';

const LONGEST_BESIDE_ICON = 5;

/** A translucent figure for a `Screen`'s `hero`. Tiles share their `Row`; `alarm` marks the icon. */
const HeroTile = ({ label, value, note, icon, alarm, onPress }) => {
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
          {icon && String(value).length <= LONGEST_BESIDE_ICON && (
            <View style={[styles.icon, alarm && styles.alarm]}>
              <Icon
                name={icon}
                size={alarm ? 16 : 20}
                color={alarm ? 'onFill' : 'onHeaderMuted'}
              />
            </View>
          )}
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
  icon: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
  },
  alarm: { borderRadius: radius.pill, backgroundColor: colors.badge },
  // The label is still read first.
  figureOnTop: { flexDirection: 'column-reverse' },
}));

export default HeroTile;
