import { StyleSheet, View } from 'react-native';
import { Avatar, type AvatarProps } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type AvatarStackProps = {
  avatars: readonly Omit<AvatarProps, 'size'>[];
  /** The size of the whole group, when `avatars` is only its first page. */
  totalCount?: number;
  maxVisible?: number;
  size?: number;
};

const OVERLAP = 5;

export function AvatarStack({
  avatars,
  totalCount = avatars.length,
  maxVisible = 5,
  size = 32,
}: AvatarStackProps) {
  const { colors } = useTheme();
  const visibleAvatars = avatars.slice(0, maxVisible);
  const hiddenCount = totalCount - visibleAvatars.length;
  const itemStyle = [
    styles.item,
    { borderColor: colors.surface, backgroundColor: colors.surfaceMuted },
  ];

  return (
    <Row aria-hidden gap="none" align="stretch" style={styles.stack}>
      {visibleAvatars.map(({ initials, colorIndex }, index) => (
        <View key={index} style={itemStyle}>
          <Avatar initials={initials} colorIndex={colorIndex} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={[itemStyle, styles.count]}>
          <Text variant="small" tone="secondary" allowFontScaling={false}>
            +{hiddenCount}
          </Text>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  stack: { paddingLeft: OVERLAP },
  item: { marginLeft: -OVERLAP, borderRadius: radii.pill, borderWidth: 2 },
  count: { justifyContent: 'center', paddingHorizontal: spacing.sm },
});
