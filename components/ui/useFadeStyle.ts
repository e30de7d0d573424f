import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import type { Fade } from '@/components/ui/motion';

/** Returns the style of an `Animated.View` that fades in on mount, and out while `isVisible` is false. */
export function useFadeStyle(
  { durationMs, delayMs, offsetY }: Fade,
  isVisible = true,
) {
  const [opacity] = useState(() => new Animated.Value(durationMs > 0 ? 0 : 1));
  const [translateY] = useState(() =>
    opacity.interpolate({ inputRange: [0, 1], outputRange: [offsetY, 0] }),
  );

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: isVisible ? 1 : 0,
      duration: durationMs,
      delay: delayMs,
      useNativeDriver: true,
    }).start();
  }, [isVisible, durationMs, delayMs, opacity]);

  return { opacity, transform: [{ translateY }] };
}
