import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

/** Browsers have no native animation driver. */
export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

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
