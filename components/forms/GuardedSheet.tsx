import { createContext, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '@/components/forms/confirmDiscard';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';

const UnsavedTextContext = createContext<
  ((hasUnsavedText: boolean) => void) | null
>(null);

/** Reports `hasUnsavedText` to the enclosing `GuardedSheet`, if there is one. */
export function useSheetGuard(hasUnsavedText: boolean): void {
  const setHasUnsavedText = useContext(UnsavedTextContext);
  useEffect(() => {
    if (!hasUnsavedText) return;
    setHasUnsavedText?.(true);
    return () => setHasUnsavedText?.(false);
  }, [hasUnsavedText, setHasUnsavedText]);
}

/** A `Sheet` that asks before closing while a form inside it holds unsaved text. */
export function GuardedSheet({ onClose, ...sheetProps }: SheetProps) {
  const { t } = useTranslation();
  const [hasUnsavedText, setHasUnsavedText] = useState(false);

  async function requestClose() {
    const shouldClose = !hasUnsavedText || (await confirmDiscard(t));
    if (shouldClose) onClose();
  }

  return (
    <UnsavedTextContext value={setHasUnsavedText}>
      <Sheet {...sheetProps} onClose={() => void requestClose()} />
    </UnsavedTextContext>
  );
}
