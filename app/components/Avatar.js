import { StyleSheet, View } from 'react-native';
import { useTheme } from '../config/theme';
import Text from './Text';

const TONES = ['brand', 'success', 'accent', 'warning'];
const ARABIC = /^[\u0600-\u06ff]/;

// Two Arabic initials would join into a word, so an Arabic name gives one.
export const initialsOf = (name = '') =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, ARABIC.test(name) ? 1 : 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

const Avatar = ({ name = '', size = 40 }) => {
  const sum = [...name].reduce(
    (total, letter) => total + letter.codePointAt(0),
    0,
  );
  const tone = TONES[sum % TONES.length];
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Text
        weight="bold"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.7 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});

export default Avatar;
