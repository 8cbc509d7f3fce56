import { radius, space, themedStyles } from '../config/theme';
import Tap from './Tap';

/** `flush` drops the padding, for rows that run from edge to edge. */
const Card = ({ flush, selected, style, ...props }) => {
  const styles = useStyles();
  return (
    <Tap
      style={[
        styles.card,
        flush ? styles.flush : styles.padded,
        selected && styles.selected,
        style,
      ]}
      {...props}
    />
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: space.gutter, gap: space.md },
  flush: { overflow: 'hidden' },
  selected: { borderColor: colors.brand, backgroundColor: tones.brand.tint },
}));

export default Card;
