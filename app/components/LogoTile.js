import { View } from 'react-native';
import { themedStyles } from '../config/theme';
import Icon from './Icon';

const LogoTile = ({ size = 38 }) => (
  <View
    style={[
      useStyles().tile,
      { width: size, height: size, borderRadius: size * 0.28 },
    ]}
  >
    <Icon name="trash" color="onFill" size={size * 0.55} />
  </View>
);

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.logo,
  },
}));

export default LogoTile;
