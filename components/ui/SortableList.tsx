import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import useLatestCallback from 'use-latest-callback';
import { Icon } from '@/components/ui/Icon';
import { ItemCountContext, MoveButtons } from '@/components/ui/MoveButtons';
import { sizes, spacing } from '@/constants/theme';

/** The caller lays both out in its row, outside any pressable. */
export type SortableControls = {
  index: number;
  dragHandle: ReactNode;
  moveButtons: ReactNode;
};

type SortableListProps<Item> = {
  items: Item[];
  getKey: (item: Item) => string;
  /** Names the item in its move buttons' labels. */
  getLabel: (item: Item, index: number) => string;
  renderItem: (item: Item, controls: SortableControls) => ReactNode;
  onReorder: (items: Item[], fromIndex: number, toIndex: number) => void;
  /** The ref also given to `Screen`, which then scrolls while an item is dragged to its edge. */
  scrollRef?: AnimatedRef<ScrollView>;
};

/**
 * With stable `getLabel` and `renderItem`, only changed items render again. A
 * row receives its item one render late, so a text input in it needs local state.
 */
export function SortableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
  scrollRef,
}: SortableListProps<Item>) {
  const moveItem = useLatestCallback((fromIndex: number, toIndex: number) => {
    if (fromIndex === toIndex) return;
    const reorderedItems = [...items];
    const movedItems = reorderedItems.splice(fromIndex, 1);
    reorderedItems.splice(toIndex, 0, ...movedItems);
    onReorder(reorderedItems, fromIndex, toIndex);
  });

  const renderRow = useCallback(
    ({ item, index }: { item: Item; index: number }) => {
      const label = getLabel(item, index);
      return renderItem(item, {
        index,
        dragHandle: (
          <Sortable.Handle>
            <View testID="drag-handle" style={styles.handle}>
              <Icon name="menu" tone="secondary" />
            </View>
          </Sortable.Handle>
        ),
        moveButtons: (
          <MoveButtons label={label} index={index} onMove={moveItem} />
        ),
      });
    },
    [getLabel, renderItem, moveItem],
  );

  return (
    <View style={styles.container}>
      <ItemCountContext value={items.length}>
        <Sortable.Grid
          data={items}
          keyExtractor={getKey}
          renderItem={renderRow}
          onDragEnd={({ fromIndex, toIndex }) => moveItem(fromIndex, toIndex)}
          rowGap={spacing.md}
          scrollableRef={scrollRef}
          customHandle
          overDrag="vertical"
          dragActivationDelay={0}
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          itemEntering={null}
          itemExiting={null}
        />
      </ItemCountContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
