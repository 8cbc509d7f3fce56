import { Image, StyleSheet, View } from 'react-native';
import { usePhoto } from '../../services/api/photos';
import { Icon } from '../components';
import { radius, themedStyles } from '../config/theme';

const Thumbnail = ({ photo, side }) => {
  const styles = useStyles();
  const { uri, failed } = usePhoto(photo, 'thumbnail');
  return (
    <View style={[styles.frame, { width: side, height: side }]}>
      {uri ? (
        <Image
          aria-hidden
          testID="thumbnail"
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={failed ? 'cloud-offline-outline' : 'image-outline'}
          color="muted"
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(({ tones }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: tones.neutral.tint,
  },
}));

export default Thumbnail;
