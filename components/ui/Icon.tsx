import Feather from '@expo/vector-icons/Feather';
import { memo } from 'react';
import { View } from 'react-native';
import { getTextColor, type TextTone } from '@/components/ui/Text';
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

  return (
    // The fixed box prevents a layout shift when the icon font loads.
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather
        name={name}
        size={size}
        color={color ?? getTextColor(theme, tone)}
      />
    </View>
  );
});
