import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { COVERS } from '@/constants/covers';
import { type TemplateKey } from '@/constants/templateKeys';

type CoverGradientProps = ViewProps & { templateKey: TemplateKey };

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function CoverGradient({
  templateKey,
  ...viewProps
}: CoverGradientProps) {
  return (
    <LinearGradient
      {...viewProps}
      colors={COVERS[templateKey].gradient}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
    />
  );
}
