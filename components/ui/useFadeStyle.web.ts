import { useEffect, useState } from 'react';
import { memoizeStyle } from '@/components/ui/memoizeStyle';
import type { Fade } from '@/components/ui/motion';

const getAnimationStyle = memoizeStyle(
  (opacity: number, durationMs: number, delayMs: number, offsetY: number) => ({
    opacity,
    animationKeyframes: [
      { from: { opacity: 1 - opacity, transform: `translateY(${offsetY}px)` } },
    ],
    animationDuration: `${durationMs}ms`,
    animationDelay: `${delayMs}ms`,
    animationFillMode: 'backwards',
  }),
);

/** Uses a CSS animation, because in a browser `Animated` renders again on every frame. */
export function useFadeStyle(
  { durationMs, delayMs, offsetY }: Fade,
  isVisible = true,
) {
  const [hasFadedIn, setHasFadedIn] = useState(durationMs === 0);

  // A browser would replay the animation each time a covered screen is shown again.
  useEffect(() => {
    const timer = setTimeout(() => setHasFadedIn(true), delayMs + durationMs);
    return () => clearTimeout(timer);
  }, [delayMs, durationMs]);

  if (isVisible && hasFadedIn) return undefined;
  return getAnimationStyle(isVisible ? 1 : 0, durationMs, delayMs, offsetY);
}
