import { Animated, type DimensionValue } from 'react-native';
import { usePulseStyle } from '@/components/ui/usePulseStyle';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type SkeletonProps = {
  height?: number;
  width?: DimensionValue;
  radius?: number;
};

export function Skeleton({
  height = 16,
  width = '100%',
  radius = radii.sm,
}: SkeletonProps) {
  const { colors } = useTheme();
  const pulseStyle = usePulseStyle();

  return (
    <Animated.View
      style={[
        { height, width, borderRadius: radius, backgroundColor: colors.track },
        pulseStyle,
      ]}
    />
  );
}
