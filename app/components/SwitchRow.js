import { View } from 'react-native';
import { radius, themedStyles } from '../config/theme';
import ListRow from './ListRow';

/** The whole row is the switch, so that a gloved thumb cannot miss it. */
const SwitchRow = ({ value, onChange, ...row }) => {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
      {...row}
    />
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  track: {
    width: 48,
    padding: 3,
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.fill,
  },
  on: { justifyContent: 'flex-end', backgroundColor: colors.logo },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
  },
}));

export default SwitchRow;
