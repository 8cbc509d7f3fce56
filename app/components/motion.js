import { AccessibilityInfo, Platform } from 'react-native';

// The first screen moves with React Native's own Animated, and so loads without Reanimated.

export const DRIVER = { useNativeDriver: Platform.OS !== 'web' };

/** Starts an animation, or calls `instead` for one who asked for less motion. Gives a stop function. */
export const play = (animation, instead) => {
  let stopped = false;
  AccessibilityInfo.isReduceMotionEnabled().then(still => {
    if (stopped) return;
    if (still) instead?.();
    else animation.start();
  });
  return () => {
    stopped = true;
    animation.stop();
  };
};
