import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

// Text stays out of the SVG, which does not join Arabic letters on Android.
const Words = ({ box, text, x, y, size, font, color, halo }) => {
  // Android widens a marker's picture to hold any child that sticks out, which moves it off its place.
  const reach = Math.min(x - box.left, box.left + box.width - x);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.words,
        {
          left: x - box.left - reach,
          top: y - box.top - size,
          width: 2 * reach,
          lineHeight: 2 * size,
          fontSize: size,
          fontFamily: font,
          color,
        },
        halo && { textShadowColor: halo, textShadowRadius: 3 },
      ]}
    >
      {text}
    </Text>
  );
};

/** A marker's face as a view: on the phones' map, and in legends and lists. */
const FaceView = ({ face: { box, paths, texts } }) => (
  <View
    aria-hidden
    collapsable={false}
    style={{ width: box.width, height: box.height }}
  >
    <Svg
      width={box.width}
      height={box.height}
      viewBox={`${box.left} ${box.top} ${box.width} ${box.height}`}
    >
      {paths.map(({ d, fill, stroke, width, opacity, turn }, index) => (
        <Path
          key={index}
          d={d}
          fill={fill ?? 'none'}
          stroke={stroke}
          strokeWidth={width}
          strokeLinejoin="round"
          opacity={opacity}
          transform={turn ? `rotate(${turn})` : undefined}
        />
      ))}
    </Svg>
    {texts.map((words, index) => (
      <Words key={index} box={box} {...words} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  words: {
    position: 'absolute',
    textAlign: 'center',
    includeFontPadding: false,
  },
});

export default FaceView;
