import { radius, size, space, themedStyles } from '../config/theme';
import Icon from './Icon';
import Tap from './Tap';
import useBottomSpace from './useBottomSpace';

/** The floating "+". Give it to `Screen` as `floating`. */
const AddButton = ({ icon = 'add', writes = true, ...props }) => {
  const styles = useStyles();
  const bottom = useBottomSpace() + space.gutter;
  return (
    <Tap writes={writes} style={[styles.button, { bottom }]} {...props}>
      <Icon name={icon} size={30} color="onBrand" />
    </Tap>
  );
};

const useStyles = themedStyles(({ colors, shadow }) => ({
  button: {
    position: 'absolute',
    end: size.tabBarInset,
    width: 58,
    height: 58,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
    boxShadow: shadow,
  },
}));

export default AddButton;
