import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

export type ScalingPressableProps = Omit<PressableProps, 'style'> & {
  /** A change of this value is animated. */
  scale: number;
  style: StyleProp<ViewStyle>;
};

export const SCALE_DURATION_MS = 100;
