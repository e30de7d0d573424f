import { StyleSheet, View } from 'react-native';
import { OutfitIllustration } from '@/components/dressCode/OutfitIllustration';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { Headline } from '@/domain/dressCode/headlines';
import type { OutfitColors } from '@/domain/dressCode/outfitPalette';
import { useTheme } from '@/hooks/useTheme';

type IllustratedTileProps = {
  headline: Headline;
  colors: OutfitColors;
  isSelected: boolean;
  onPress: () => void;
};

export function IllustratedTile({
  headline,
  colors,
  isSelected,
  onPress,
}: IllustratedTileProps) {
  const theme = useTheme();
  const { illustration, name, garment, meaning } = headline;
  const selectedStyle = {
    borderColor: theme.colors.primary,
    backgroundColor: theme.colors.surface,
  };

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={garment === null ? name : `${name}: ${garment}`}
      accessibilityHint={meaning}
      onPress={onPress}
      style={[styles.tile, isSelected && selectedStyle]}
    >
      <OutfitIllustration
        illustration={illustration}
        colors={colors}
        isThumbnail
      />
      <View>
        <Text
          variant="caption"
          weight="semibold"
          align="center"
          tone={isSelected ? 'primary' : 'default'}
        >
          {name}
        </Text>
        {garment !== null && (
          <Text
            variant="small"
            weight="regular"
            tone="secondary"
            align="center"
          >
            {garment}
          </Text>
        )}
      </View>
      {isSelected && (
        <View style={[styles.check, { backgroundColor: theme.colors.primary }]}>
          <Icon name="check" size={14} tone="onPrimary" />
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  check: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
});
