import { useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { HAS_NATIVE_DRIVER, useReducedMotion } from '@/components/ui/motion';
import {
  getSpaceKeyProps,
  playPressHaptic,
} from '@/components/ui/pressBehavior';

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

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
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
  const [scale] = useState(() => new Animated.Value(1));
  const [isPressed, setIsPressed] = useState(false);
  const handlesSpaceKey = !isDisabled && SPACE_KEY_ROLES.includes(role);

  function updatePressed(isNowPressed: boolean) {
    setIsPressed(isNowPressed);
    if (isMotionReduced) return;
    Animated.timing(scale, {
      toValue: isNowPressed ? pressedScale : 1,
      duration: 100,
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  }

  function handlePress() {
    playPressHaptic();
    onPress();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      {...(handlesSpaceKey && getSpaceKeyProps(onPress))}
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => updatePressed(true)}
      onPressOut={() => updatePressed(false)}
      style={[style, isPressed && PRESSED_STYLE, { transform: [{ scale }] }]}
    />
  );
}
