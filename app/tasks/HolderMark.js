import { View } from 'react-native';
import { Avatar, IconTile } from '../components';
import { radius, themedStyles } from '../config/theme';

/** A person's or a team's picture, with a dot while they are on shift. */
const HolderMark = ({ kind, name, onShift, onShiftCount }) => {
  const styles = useStyles();
  return (
    <View>
      {kind === 'team' ? (
        <IconTile round icon="people" size={40} />
      ) : (
        <Avatar name={name} />
      )}
      {(onShift || onShiftCount > 0) && <View style={styles.dot} />}
    </View>
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  dot: {
    position: 'absolute',
    end: -2,
    bottom: -2,
    width: 15,
    height: 15,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: tones.success.fill,
  },
}));

export default HolderMark;
