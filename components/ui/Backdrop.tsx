import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { HAS_NATIVE_DRIVER } from '@/components/ui/motion';
import { useTheme } from '@/hooks/useTheme';

type BackdropProps = { isVisible?: boolean; onPress: () => void };

/** For touch and mouse only: every overlay also has a labelled button that closes it. */
export function Backdrop({ isVisible = true, onPress }: BackdropProps) {
  const { colors } = useTheme();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: isVisible ? 1 : 0,
      duration: 180,
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  }, [isVisible, opacity]);

  return (
    <Animated.View
      aria-hidden
      onStartShouldSetResponder={() => isVisible}
      onResponderRelease={() => onPress()}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.backdrop, opacity },
      ]}
    />
  );
}
