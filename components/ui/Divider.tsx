import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

export const Divider = memo(function Divider() {
  const { colors } = useTheme();

  return <View style={[styles.line, { backgroundColor: colors.border }]} />;
});

const styles = StyleSheet.create({
  line: { height: 1, alignSelf: 'stretch' },
});
