import { useEffect, useState } from 'react';
import { Animated, type DimensionValue } from 'react-native';
import { HAS_NATIVE_DRIVER, useReducedMotion } from '@/components/ui/motion';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type SkeletonProps = {
  height?: number;
  width?: DimensionValue;
  radius?: number;
};

export function Skeleton({
  height = 16,
  width = '100%',
  radius = radii.sm,
}: SkeletonProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        useNativeDriver: HAS_NATIVE_DRIVER,
      });
    const animation = Animated.loop(
      Animated.sequence([fadeTo(0.45), fadeTo(1)]),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      style={{
        height,
        width,
        opacity,
        borderRadius: radius,
        backgroundColor: colors.track,
      }}
    />
  );
}
