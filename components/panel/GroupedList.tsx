import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTabBarInset } from '@/components/ui/useTabBarInset';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** One card of the list. `title` is rendered above the card; `header` and `footer` are its first and last cells. */
export type RowGroup<Row> = {
  id: string;
  rows: Row[];
  title?: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
};

type CellContent<Row> = { key: string } & (
  | { type: 'row'; row: Row }
  | { type: 'title' | 'header' | 'footer'; element: ReactElement }
);
type Cell<Row> = {
  content: CellContent<Row>;
  isFirst: boolean;
  isLast: boolean;
};

type GroupedListProps<Row> = {
  groups: RowGroup<Row>[];
  renderRow: (row: Row) => ReactElement;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
  header?: ReactElement;
  empty?: ReactElement;
  hasTabBar?: boolean;
  testID?: string;
};

function listCells<Row extends { id: string }>({
  id,
  rows,
  title,
  header,
  footer,
}: RowGroup<Row>): Cell<Row>[] {
  const contents = rows.map((row): CellContent<Row> => ({
    key: `${id}/row/${row.id}`,
    type: 'row',
    row,
  }));
  if (header)
    contents.unshift({ key: `${id}/header`, type: 'header', element: header });
  if (footer)
    contents.push({ key: `${id}/footer`, type: 'footer', element: footer });
  const cells = contents.map((content, index) => ({
    content,
    isFirst: index === 0,
    isLast: index === contents.length - 1,
  }));
  if (title)
    cells.unshift({
      content: { key: `${id}/title`, type: 'title', element: title },
      isFirst: false,
      isLast: false,
    });
  return cells;
}

/** A virtualized list that draws each group like a `ListGroup`. */
export function GroupedList<Row extends { id: string }>({
  groups,
  renderRow,
  scrollResetKey,
  header,
  empty,
  hasTabBar = false,
  testID,
}: GroupedListProps<Row>) {
  const { colors } = useTheme();
  const tabBarInset = useTabBarInset();
  const listRef = useRef<FlashListRef<Cell<Row>>>(null);
  const cells = useMemo(() => groups.flatMap(listCells), [groups]);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  function renderCell({ content, isFirst, isLast }: Cell<Row>) {
    if (content.type === 'title')
      return <View style={styles.title}>{content.element}</View>;
    return (
      <View
        style={[
          styles.cell,
          content.type === 'row' && styles.rowCell,
          { backgroundColor: colors.surface, borderColor: colors.border },
          isFirst && styles.firstCell,
          isLast && styles.lastCell,
        ]}
      >
        {content.type === 'row' ? renderRow(content.row) : content.element}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID={testID}
      data={cells}
      renderItem={({ item }) => renderCell(item)}
      keyExtractor={({ content }) => content.key}
      getItemType={({ content }) => content.type}
      // The phones' default; the web's is twice that.
      drawDistance={250}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      // The default anchors the first visible row, which hides rows that a cleared search puts above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // Lets a browser's keyboard scroll a list that has no focusable row.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      contentContainerStyle={{
        paddingBottom: (hasTabBar ? tabBarInset : 0) + spacing.sm,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  title: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  cell: { borderLeftWidth: 1, borderRightWidth: 1, borderBottomWidth: 1 },
  // FlashList ignores a one-point change in height, so rows of one and two lines must match or they overlap.
  rowCell: { minHeight: 56, justifyContent: 'center' },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
