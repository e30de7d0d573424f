import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/constants/theme';

/** Returns the distance from the bottom of the window to the top of the floating tab bar. */
export function useTabBarInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md) + sizes.tabBar;
}
