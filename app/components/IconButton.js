import { radius, size, themedStyles } from '../config/theme';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Tap from './Tap';

/** `raised` gives it a disc of its own, to float over a map. */
const IconButton = ({
  icon,
  color = 'text',
  badge,
  raised,
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Tap style={[styles.button, raised && styles.raised, style]} {...props}>
      <Icon name={icon} size={23} color={color} />
      <CountBadge count={badge} style={styles.badge} />
    </Tap>
  );
};

const useStyles = themedStyles(({ colors, shadow }) => ({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.card, boxShadow: shadow },
  badge: { position: 'absolute', top: 1, end: 0 },
}));

export default IconButton;
