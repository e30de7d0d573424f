import { useEffect, useRef, useState } from 'react';
import { Animated, Pressable } from 'react-native';
import {
  SCALE_DURATION_MS,
  type ScalingPressableProps,
} from '@/components/ui/scalingPressableProps';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export function ScalingPressable({
  scale,
  style,
  ...pressableProps
}: ScalingPressableProps) {
  const [animatedScale] = useState(() => new Animated.Value(scale));
  const previousScale = useRef(scale);

  useEffect(() => {
    if (scale === previousScale.current) return;
    previousScale.current = scale;
    Animated.timing(animatedScale, {
      toValue: scale,
      duration: SCALE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [animatedScale, scale]);

  return (
    <AnimatedPressable
      {...pressableProps}
      style={[style, { transform: [{ scale: animatedScale }] }]}
    />
  );
}
