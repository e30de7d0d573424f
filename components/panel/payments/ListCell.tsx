import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type ListCellProps = {
  isFirst: boolean;
  isLast: boolean;
  hasDivider: boolean;
  children: ReactNode;
};

/** One cell of a virtualized list; together the cells look like one card. */
export function ListCell({
  isFirst,
  isLast,
  hasDivider,
  children,
}: ListCellProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {hasDivider && !isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
