import { useEffect } from 'react';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { AnimatedViewStyle } from './use-gestures';

const START_OFFSET = 64;
const TIMING = { duration: 120, easing: Easing.out(Easing.quad) };

/** Slides a view up whenever `isShown` becomes true. Reanimated skips this under reduced motion. */
export function useSlideUpStyle(isShown: boolean): AnimatedViewStyle {
  const offset = useSharedValue(START_OFFSET);
  useEffect(() => offset.set(isShown ? withTiming(0, TIMING) : START_OFFSET), [isShown, offset]);
  return useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
}
