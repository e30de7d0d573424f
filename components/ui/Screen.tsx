import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ScreenHeader,
  type ScreenHeaderProps,
} from '@/components/ui/ScreenHeader';
import { useKeyboardVisibility } from '@/components/ui/useKeyboardVisibility';
import { useTabBarInset } from '@/components/ui/useTabBarInset';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type ScreenProps = ScreenHeaderProps & {
  /** Fixed below the header. */
  banner?: ReactNode;
  /** The primary action, fixed above the keyboard and the home indicator. */
  footer?: ReactNode;
  fab?: ReactNode;
  /** Pass false when the child is a list that scrolls and sets its own bottom padding. */
  isScrollable?: boolean;
  isWide?: boolean;
  hasTabBar?: boolean;
  scrollRef?: Ref<ScrollView>;
  testID?: string;
  children?: ReactNode;
};

const FAB_CLEARANCE = 72;

export function Screen({
  banner,
  footer,
  fab,
  isScrollable = true,
  isWide = false,
  hasTabBar = false,
  scrollRef,
  testID,
  children,
  ...headerProps
}: ScreenProps) {
  const { colors, gradient } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const restingInset = hasTabBar ? tabBarInset : insets.bottom;
  const bottomInset = useKeyboardVisibility() ? 0 : restingInset;
  const contentInset = footer ? 0 : bottomInset;
  const columnStyle = [styles.column, isWide && styles.wideColumn];

  return (
    <LinearGradient colors={gradient} style={styles.fill} testID={testID}>
      {/* Edge-to-edge Android does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <View style={columnStyle}>
          <ScreenHeader {...headerProps} />
          <View style={styles.banner}>{banner}</View>
        </View>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            // Lets a browser's keyboard scroll content that has no focusable child.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              columnStyle,
              styles.content,
              styles.scrollContent,
              {
                paddingBottom:
                  contentInset + spacing.xl + (fab ? FAB_CLEARANCE : 0),
              },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View
            style={[
              styles.fill,
              columnStyle,
              styles.content,
              !hasTabBar && { paddingBottom: contentInset },
            ]}
          >
            {children}
          </View>
        )}
        {footer ? (
          <View
            style={[
              styles.footer,
              { borderColor: colors.track, paddingBottom: bottomInset },
            ]}
          >
            <View style={[columnStyle, styles.footerContent]}>{footer}</View>
          </View>
        ) : null}
        {fab ? (
          <View
            style={[
              columnStyle,
              styles.fab,
              { bottom: bottomInset + spacing.lg },
            ]}
          >
            {fab}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  wideColumn: { maxWidth: sizes.wideColumn },
  banner: { gap: spacing.sm, paddingHorizontal: sizes.screenPadding },
  content: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.md,
  },
  scrollContent: { flexGrow: 1, gap: spacing.xl },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.md,
  },
  fab: {
    position: 'absolute',
    alignItems: 'flex-end',
    paddingHorizontal: sizes.screenPadding,
    pointerEvents: 'box-none',
  },
});
