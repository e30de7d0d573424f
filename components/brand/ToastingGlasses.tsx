import { G, Path } from 'react-native-svg';
import { fixedColors } from '@/constants/theme';

type ToastingGlassesProps = { transform: string };

const GLASS_PATH =
  'M-9 -30H9L10.5 -10C11 0 6 6 2 8V25L10 28A2 2 0 0 1 9.5 32H-9.5A2 2 0 0 1 -10 28L-2 25V8C-6 6 -11 0 -10.5 -10Z';
const WINE_PATH =
  'M-7 -15L6.7 -19L7.4 -10C7.7 -2 4 3 0 4.5C-4 3 -7.7 -2 -7.4 -10Z';
const GLASS_TRANSFORMS = [
  'translate(33 58) rotate(15)',
  'translate(67 58) scale(-1 1) rotate(15)',
];

/** The mark's shapes on a 100 by 100 canvas, for use inside an `Svg`. */
export function ToastingGlasses({ transform }: ToastingGlassesProps) {
  return (
    <G transform={transform}>
      {GLASS_TRANSFORMS.map((glassTransform) => (
        <G key={glassTransform} transform={glassTransform}>
          <Path d={GLASS_PATH} fill={fixedColors.white} />
          <Path d={WINE_PATH} fill={fixedColors.yellow} />
        </G>
      ))}
      <Path
        d="M50 9V18M38 13L42 20M62 13L58 20"
        stroke={fixedColors.yellow}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </G>
  );
}
