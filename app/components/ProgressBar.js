import { View } from 'react-native';
import { radius, themedStyles, useTheme } from '../config/theme';

const clamp = percent => Math.min(100, Math.max(0, percent ?? 0));

/** `value` is a percentage; `marker` draws a tick at another, such as elapsed time. */
const ProgressBar = ({
  value,
  marker,
  label,
  tone = 'brand',
  height = 8,
  onHeader,
}) => {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <View
      role="progressbar"
      aria-label={label ?? `${clamp(value)}%`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clamp(value))}
      style={[styles.track, onHeader && styles.onHeader, { height }]}
    >
      <View
        style={[styles.fill, { width: `${clamp(value)}%`, backgroundColor }]}
      />
      {marker != null && (
        <View style={[styles.marker, { start: `${clamp(marker)}%` }]} />
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.tint,
  },
  onHeader: { backgroundColor: colors.headerTile },
  fill: { borderRadius: radius.pill },
  marker: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginStart: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));

export default ProgressBar;
