import Ionicons from '@react-native-vector-icons/ionicons/static';
import { StyleSheet } from 'react-native';
import { useTheme } from '../config/theme';
import useIsRtl from '../i18n/useIsRtl';

const POINTS_ALONG_TEXT =
  /-(back|forward|undo|redo)|^(send|log-out|log-in|list)/;

/** An Ionicon, coloured as `Text` is. Arrows turn round in Arabic. */
const Icon = ({ name, size = 20, color = 'text', tone, style }) => {
  const { colors, tones } = useTheme();
  const mirrored = useIsRtl() && POINTS_ALONG_TEXT.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].text : colors[color]}
      style={[mirrored && styles.mirrored, style]}
    />
  );
};

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });

export default Icon;
