import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { ToastingGlasses } from '@/components/brand/ToastingGlasses';
import { fixedColors } from '@/constants/theme';

type BrandMarkProps = { size?: number };

export function BrandMark({ size = 44 }: BrandMarkProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={28} fill={fixedColors.violet} />
        <ToastingGlasses transform="translate(11 11) scale(0.78)" />
      </Svg>
    </View>
  );
}
