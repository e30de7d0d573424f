import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export function playPressHaptic(): void {
  // On Android, `impactAsync` runs the vibrator even if touch feedback is turned off.
  const feedback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Light);
  // Rejects on devices without a vibrator, where a silent press is correct.
  feedback.catch(() => undefined);
}

/** iOS and Android activate every role from a hardware keyboard without extra props. */
export function getSpaceKeyProps(_onActivate: () => void): object {
  return {};
}
