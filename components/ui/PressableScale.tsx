import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { useState } from 'react';
import { Animated, Platform, Pressable } from 'react-native';
import { PRESS, useReducedMotion } from '@/components/ui/motion';
import type { PressableScaleProps } from '@/components/ui/pressableScaleProps';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

function playPressHaptic(): void {
  // On Android, `impactAsync` runs the vibrator even if touch feedback is turned off.
  const feedback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Light);
  // Rejects on devices without a vibrator, where a silent press is correct.
  feedback.catch(() => undefined);
}

export function PressableScale({
  onPress,
  isDisabled = false,
  isRow = false,
  role = 'button',
  style,
  ...viewProps
}: PressableScaleProps) {
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);
  const [scale] = useState(() => new Animated.Value(1));

  function showPressFeedback(isShown: boolean) {
    setIsPressed(isShown);
    Animated.timing(scale, {
      toValue: isShown && !isRow && !isMotionReduced ? PRESS.scale : 1,
      duration: PRESS.durationMs,
      useNativeDriver: true,
    }).start();
  }

  function handlePress() {
    playPressHaptic();
    onPress();
  }

  return (
    <AnimatedPressable
      {...viewProps}
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => showPressFeedback(true)}
      onPressOut={() => showPressFeedback(false)}
      style={[
        style,
        isPressed && { opacity: PRESS.opacity },
        { transform: [{ scale }] },
      ]}
    />
  );
}
