import { createContext, useEffect, useId, useState } from 'react';
import { create } from 'zustand';
import { useConfirmStore } from '@/components/ui/confirm';

export const SHEET_CLOSE_DURATION_MS = 180;
const MODAL_DISMISS_DURATION_MS = 100;

/** The number of sheets that enclose a component. */
export const SheetDepthContext = createContext(0);

/** False while the nearest sheet is closing. */
export const SheetOpenContext = createContext(true);

type QueueEntry = { id: string; depth: number };

const useSheetQueue = create<{ entries: QueueEntry[] }>(() => ({
  entries: [],
}));

/** Returns true while `isActive` is true and for `delayMs` afterwards. */
function useExitDelay(isActive: boolean, delayMs: number): boolean {
  const [wasActive, setWasActive] = useState(isActive);
  if (isActive && !wasActive) setWasActive(true);

  useEffect(() => {
    if (isActive || !wasActive) return;
    const timer = setTimeout(() => setWasActive(false), delayMs);
    return () => clearTimeout(timer);
  }, [isActive, wasActive, delayMs]);

  return isActive || wasActive;
}

function useNestedSheet(depth: number): boolean {
  return useSheetQueue(({ entries }) =>
    entries.some((entry) => entry.depth > depth),
  );
}

/** Returns whether a dialog or a nested sheet is above the sheet at `depth`. */
export function useSheetCovered(depth: number): boolean {
  const hasDialog = useConfirmStore(({ request }) => request !== null);
  const hasNestedSheet = useNestedSheet(depth);
  return hasDialog || hasNestedSheet;
}

/**
 * Returns whether a sheet's Modal should be mounted. iOS fails to present a
 * Modal while a sibling is still on screen, so sheets of one `depth` are queued.
 */
export function useSheetPresentation(isOpen: boolean, depth: number): boolean {
  const id = useId();
  const isFirstInQueue = useSheetQueue(
    ({ entries }) => entries.find((entry) => entry.depth === depth)?.id === id,
  );
  const hasNestedSheet = useNestedSheet(depth) && isFirstInQueue;
  // On iOS, dismissing a Modal that presents another dismisses only the inner
  // one, and the outer one then blocks every touch.
  const isVisible =
    useExitDelay(isOpen, SHEET_CLOSE_DURATION_MS) || hasNestedSheet;
  const isQueued = useExitDelay(isVisible, MODAL_DISMISS_DURATION_MS);

  useEffect(() => {
    if (!isQueued) return;
    useSheetQueue.setState(({ entries }) => ({
      entries: [...entries, { id, depth }],
    }));
    return () =>
      useSheetQueue.setState(({ entries }) => ({
        entries: entries.filter((entry) => entry.id !== id),
      }));
  }, [isQueued, id, depth]);

  return isVisible && isFirstInQueue;
}
