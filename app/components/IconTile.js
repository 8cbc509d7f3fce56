import { StyleSheet, View } from 'react-native';
import { useTheme } from '../config/theme';
import Icon from './Icon';

const IconTile = ({ icon, tone = 'brand', size = 42, round }) => {
  const backgroundColor = useTheme().tones[tone].tint;
  const borderRadius = size * (round ? 0.5 : 0.29);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor },
      ]}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * 0.48)} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
