import { StyleSheet } from 'react-native';
import { PULSE, useReducedMotion } from '@/components/ui/motion';

/**
 * A CSS animation. On the web `Animated` renders on every frame, and in a
 * Suspense fallback each such render restarts that of the suspended screen.
 */
export function usePulseStyle() {
  return useReducedMotion() ? undefined : styles.pulse;
}

const pulse = {
  opacity: 1,
  animationKeyframes: [{ '100%': { opacity: PULSE.minOpacity } }],
  animationDuration: `${PULSE.durationMs}ms`,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

const styles = StyleSheet.create({ pulse });
