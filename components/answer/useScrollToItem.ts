import { useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

const RETRY_DELAY_MS = 100;

/** Scrolls a `FlatList` whose items differ in height to one that may not be rendered yet. */
export function useScrollToItem<Item>() {
  const listRef = useRef<FlatList<Item>>(null);

  function scrollToIndex(index: number) {
    const list = listRef.current;
    if (list && index < (list.props.data?.length ?? 0))
      list.scrollToIndex({ index });
  }

  // Jumping to the estimated offset renders and measures the items there.
  const onScrollToIndexFailed: FlatListProps<Item>['onScrollToIndexFailed'] = ({
    index,
    averageItemLength,
  }) => {
    listRef.current?.scrollToOffset({
      offset: index * averageItemLength,
      animated: false,
    });
    setTimeout(() => scrollToIndex(index), RETRY_DELAY_MS);
  };

  return { listRef, scrollToIndex, onScrollToIndexFailed };
}
