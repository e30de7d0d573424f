import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useShallow } from 'zustand/react/shallow';
import type { Outbox } from '@/lib/outbox';
import type { OutboxItem } from '@/schemas/outbox';

/**
 * The items of `outbox` that match `isIncluded`, in sending order. A covered
 * screen catches up when it regains focus, so a tap renders only the visible one.
 *
 * A command that is enqueued inside `startTransition` renders in that
 * transition. `useSyncExternalStore` would make it a blocking render.
 */
export function useOutboxSelection(
  outbox: Outbox | undefined,
  isIncluded: (item: OutboxItem) => boolean,
): OutboxItem[] {
  const navigation = useContext(NavigationContext);
  const selectItems = useShallow((source: Outbox | undefined) =>
    (source?.getItems() ?? []).filter(isIncluded),
  );
  const items = selectItems(outbox);
  // This state only schedules renders. Each render reads `outbox` itself.
  const [, setNotifiedItems] = useState(items);
  const handleChange = useLatestCallback(() =>
    setNotifiedItems(selectItems(outbox)),
  );

  useEffect(() => {
    const unsubscribeFromFocus = navigation?.addListener('focus', handleChange);
    const unsubscribeFromStore = outbox?.store.subscribe(() => {
      if (!navigation || navigation.isFocused()) handleChange();
    });
    // The outbox can change between the render and this subscription.
    handleChange();
    return () => {
      unsubscribeFromFocus?.();
      unsubscribeFromStore?.();
    };
  }, [navigation, outbox, handleChange]);

  return items;
}
