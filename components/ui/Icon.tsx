import Feather from '@expo/vector-icons/Feather';
import { memo, useContext } from 'react';
import { View } from 'react-native';
import { getTextColor, type TextTone } from '@/components/ui/Text';
import { FontsLoadedContext } from '@/components/ui/useFontStyle';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Feather.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
};

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'default',
  color,
}: IconProps) {
  const theme = useTheme();
  const areFontsLoaded = useContext(FontsLoadedContext);
  const glyph = (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={color ?? getTextColor(theme, tone)}
    />
  );

  if (areFontsLoaded) return glyph;
  // The fixed box prevents a layout shift when the icon font loads.
  return <View style={{ width: size, height: size }}>{glyph}</View>;
});
