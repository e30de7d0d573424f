import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export function playPressHaptic(): void {
  // Rejects on devices without a vibrator, where a silent press is correct.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

/** iOS and Android activate every role from a hardware keyboard without extra props. */
export function getSpaceKeyProps(_onActivate: () => void): object {
  return {};
}
