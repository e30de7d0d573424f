import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** `offsetY` is how far below its position the view starts. */
export type Fade = { durationMs: number; delayMs: number; offsetY: number };

export const PRESS = { durationMs: 100, scale: 0.96, opacity: 0.75 };
export const PULSE = { durationMs: 700, minOpacity: 0.45 };

/** True until the system setting has been read, so nothing animates against it. */
export const useReducedMotion = create<boolean>(() => true);

/** Keeps `useReducedMotion` equal to the system setting. Called once, by `UiProvider`. */
export function useReducedMotionSubscription() {
  useEffect(() => {
    const setReducedMotion = (isEnabled: boolean) =>
      useReducedMotion.setState(isEnabled);
    void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReducedMotion,
    );
    return () => subscription.remove();
  }, []);
}
