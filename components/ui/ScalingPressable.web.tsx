import { Pressable } from 'react-native';
import {
  SCALE_DURATION_MS,
  type ScalingPressableProps,
} from '@/components/ui/scalingPressableProps';

/** Uses a CSS transition, because in a browser `Animated` renders again on every frame. */
export function ScalingPressable({
  scale,
  style,
  ...pressableProps
}: ScalingPressableProps) {
  const scaleStyle = {
    transform: scale === 1 ? undefined : `scale(${scale})`,
    transitionProperty: 'transform',
    transitionDuration: `${SCALE_DURATION_MS}ms`,
  };
  return <Pressable {...pressableProps} style={[style, scaleStyle]} />;
}
