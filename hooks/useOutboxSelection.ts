import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { createStore } from 'zustand/vanilla';
import type { Outbox } from '@/lib/outbox';
import type { OutboxItem } from '@/schemas/outbox';

const EMPTY_STORE = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));

/**
 * The items of `outbox` that match `isIncluded`, in sending order. A covered
 * screen catches up when it regains focus, so a tap renders only the visible one.
 */
export function useOutboxSelection(
  outbox: Outbox | undefined,
  isIncluded: (item: OutboxItem) => boolean,
): OutboxItem[] {
  const store = outbox?.store ?? EMPTY_STORE;
  const navigation = useContext(NavigationContext);
  const selectItems = useShallow((items: OutboxItem[]) =>
    items.filter(isIncluded),
  );

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (!navigation || navigation.isFocused()) onChange();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () =>
    selectItems(store.getState().items),
  );
}
