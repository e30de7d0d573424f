import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TabBarItem } from '@/components/ui/TabBarItem';
import { useKeyboardVisibility } from '@/components/ui/useKeyboardVisibility';
import { useTabBarInset } from '@/components/ui/useTabBarInset';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const MAX_TAB_WIDTH = 100;

/** Returns a value for a screen's `tabBarIcon` option. */
export function createTabIcon(name: IconName) {
  return function renderTabIcon({
    color,
    size,
  }: {
    color: string;
    size: number;
  }) {
    return <Icon name={name} color={color} size={size} />;
  };
}

/** Reads each screen's `title`, `tabBarIcon` and `tabBarBadge` options. */
export function FloatingTabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps) {
  const { colors, shadows, isDark } = useTheme();
  const bottom = useTabBarInset() - sizes.tabBar;
  if (useKeyboardVisibility()) return null;

  // Android blurs only views inside a BlurTargetView, so its bar is opaque.
  const backgroundColor =
    Platform.OS === 'android' ? colors.surface : colors.tabBar;

  function selectTab(
    route: (typeof state.routes)[number],
    isSelected: boolean,
  ) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented)
      navigation.navigate(route.name, route.params);
  }

  return (
    <View role="navigation" style={[styles.container, { bottom }]}>
      <View
        style={[
          styles.bar,
          {
            maxWidth: state.routes.length * MAX_TAB_WIDTH,
            boxShadow: shadows.floating,
          },
        ]}
      >
        <BlurView
          tint={isDark ? 'dark' : 'light'}
          intensity={60}
          style={[StyleSheet.absoluteFill, styles.blur]}
        />
        <View
          role="tablist"
          style={[styles.tabs, { backgroundColor, borderColor: colors.border }]}
        >
          {state.routes.map((route, index) => {
            const options = descriptors[route.key]?.options ?? {};
            const isSelected = index === state.index;
            const label =
              typeof options.tabBarLabel === 'string'
                ? options.tabBarLabel
                : options.title;
            return (
              <TabBarItem
                key={route.key}
                label={label ?? route.name}
                options={options}
                isSelected={isSelected}
                onPress={() => selectTab(route, isSelected)}
              />
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: { width: '100%', height: sizes.tabBar, borderRadius: radii.hero },
  blur: { borderRadius: radii.hero, overflow: 'hidden' },
  tabs: {
    flex: 1,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.hero,
    borderWidth: 1,
  },
});
