import { useState, type ReactNode } from 'react';
import type { PressableProps, Role, StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from '@/components/ui/motion';
import {
  getSpaceKeyProps,
  playPressHaptic,
} from '@/components/ui/pressBehavior';
import { ScalingPressable } from '@/components/ui/ScalingPressable';

export type PressableScaleProps = Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut' | 'disabled'
> & {
  onPress: () => void;
  isDisabled?: boolean;
  /** Full-width rows pass 1, and only dim. */
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const SPACE_KEY_ROLES: Role[] = ['checkbox', 'radio', 'switch', 'tab'];
const PRESSED_STYLE = { opacity: 0.75 };

export function PressableScale({
  onPress,
  isDisabled = false,
  pressedScale = 0.96,
  role = 'button',
  style,
  ...pressableProps
}: PressableScaleProps) {
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);
  const handlesSpaceKey = !isDisabled && SPACE_KEY_ROLES.includes(role);

  function handlePress() {
    playPressHaptic();
    onPress();
  }

  return (
    <ScalingPressable
      {...pressableProps}
      {...(handlesSpaceKey && getSpaceKeyProps(onPress))}
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && PRESSED_STYLE]}
      scale={isPressed && !isMotionReduced ? pressedScale : 1}
    />
  );
}
