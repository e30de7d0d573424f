import { useEffect, useState, type ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { HAS_NATIVE_DRIVER, useReducedMotion } from '@/components/ui/motion';
import { spacing } from '@/constants/theme';

type FadeInProps = {
  /** The position among siblings, which staggers the start. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

const STAGGER_MS = 50;
const MAX_DELAY_MS = 300;

export function FadeIn({ index = 0, style, children }: FadeInProps) {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const [translateY] = useState(() =>
    opacity.interpolate({ inputRange: [0, 1], outputRange: [spacing.lg, 0] }),
  );

  useEffect(() => {
    if (isMotionReduced) return;
    Animated.timing(opacity, {
      toValue: 1,
      duration: 260,
      delay: Math.min(index * STAGGER_MS, MAX_DELAY_MS),
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  }, [index, isMotionReduced, opacity]);

  return (
    <Animated.View style={[style, { opacity, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
