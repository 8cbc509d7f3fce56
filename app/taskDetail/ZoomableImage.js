import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const TAP_SCALE = 2.5;

/** An image that a pinch or a double tap enlarges, and a drag then moves. */
const ZoomableImage = ({ uri, label }) => {
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const within = (offset, length) => {
    'worklet';
    const slack = (length * (scale.value - 1)) / 2;
    return clamp(offset, -slack, slack);
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.value = clamp(scale.value * scaleChange, 1, MAX_SCALE);
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      x.value = within(x.value + changeX, frame.value.width);
      y.value = within(y.value + changeY, frame.value.height);
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.value = withTiming(scale.value > 1 ? 1 : TAP_SCALE);
      }),
  );

  const zoom = useAnimatedStyle(() => ({
    transform: [
      { translateX: within(x.value, frame.value.width) },
      { translateY: within(y.value, frame.value.height) },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.fill}
        onLayout={({ nativeEvent }) => {
          const { width, height } = nativeEvent.layout;
          frame.value = { width, height };
        }}
      >
        <Animated.View style={[styles.fill, zoom]}>
          <Image
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default ZoomableImage;
