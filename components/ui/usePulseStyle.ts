import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { PULSE, useReducedMotion } from '@/components/ui/motion';

/** Returns the style of an `Animated.View` that fades in and out until it unmounts. */
export function usePulseStyle() {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE.durationMs,
        useNativeDriver: true,
      });
    const animation = Animated.loop(
      Animated.sequence([fadeTo(PULSE.minOpacity), fadeTo(1)]),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return { opacity };
}
