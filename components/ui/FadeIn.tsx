import { useState, type ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/components/ui/motion';
import { useFadeStyle } from '@/components/ui/useFadeStyle';
import { spacing } from '@/constants/theme';

type FadeInProps = {
  /** The position among siblings, which staggers the start. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

const STAGGER_MS = 50;
const MAX_DELAY_MS = 300;
const NO_FADE = { durationMs: 0, delayMs: 0, offsetY: 0 };

export function FadeIn({ index = 0, style, children }: FadeInProps) {
  const isMotionReduced = useReducedMotion();
  // Content that is already on screen does not fade in when the setting changes.
  const [fade] = useState(
    isMotionReduced
      ? NO_FADE
      : {
          durationMs: 260,
          delayMs: Math.min(index * STAGGER_MS, MAX_DELAY_MS),
          offsetY: spacing.lg,
        },
  );
  const fadeStyle = useFadeStyle(fade);

  return <Animated.View style={[style, fadeStyle]}>{children}</Animated.View>;
}
