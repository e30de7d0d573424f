import { memo } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useFadeStyle } from '@/components/ui/useFadeStyle';
import { useTheme } from '@/hooks/useTheme';

type BackdropProps = { isVisible?: boolean; onPress: () => void };

const FADE = { durationMs: 180, delayMs: 0, offsetY: 0 };

/** For touch and mouse only: every overlay also has a labelled button that closes it. */
export const Backdrop = memo(function Backdrop({
  isVisible = true,
  onPress,
}: BackdropProps) {
  const { colors } = useTheme();
  const fadeStyle = useFadeStyle(FADE, isVisible);

  return (
    <Animated.View
      aria-hidden
      onStartShouldSetResponder={() => isVisible}
      onResponderRelease={() => onPress()}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.backdrop },
        fadeStyle,
      ]}
    />
  );
});
