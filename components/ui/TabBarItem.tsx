import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { PressableScale } from '@/components/ui/PressableScale';
import { getTextColor, Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type TabBarItemProps = {
  label: string;
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
};

const MAX_BADGE_COUNT = 99;

export function TabBarItem({
  label,
  options,
  isSelected,
  onPress,
}: TabBarItemProps) {
  const theme = useTheme();
  const {
    tabBarBadge: badge,
    tabBarIcon,
    tabBarAccessibilityLabel,
    tabBarButtonTestID,
  } = options;
  const tone = isSelected ? 'primary' : 'secondary';

  return (
    <PressableScale
      role="tab"
      aria-selected={isSelected}
      aria-label={
        tabBarAccessibilityLabel ?? (badge ? `${label}, ${badge}` : label)
      }
      // As in the system tab bar, labels keep their size and a long press enlarges them.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      testID={tabBarButtonTestID}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.icon,
          isSelected && { backgroundColor: theme.tones.primary.background },
        ]}
      >
        {tabBarIcon?.({
          focused: isSelected,
          color: getTextColor(theme, tone),
          size: 20,
        })}
      </View>
      <Text
        variant="small"
        tone={tone}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </Text>
      {badge ? (
        <View style={[styles.badge, { backgroundColor: theme.colors.danger }]}>
          <Text
            variant="small"
            tone="onDanger"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.label}
          >
            {Number(badge) > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge}
          </Text>
        </View>
      ) : null}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.card,
  },
  icon: {
    width: sizes.touchTarget,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  label: { fontSize: 11, letterSpacing: -0.1 },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '50%',
    marginLeft: spacing.xs,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
});
