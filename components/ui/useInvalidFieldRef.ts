import { createContext, useContext, useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** The views that show an error, collected for a screen that scrolls to the first one. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** Returns a ref whose view is in `InvalidFieldsContext` while `isInvalid`. */
export function useInvalidFieldRef(isInvalid: boolean) {
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!isInvalid || !invalidFields || !view) return;
    invalidFields.add(view);
    return () => {
      invalidFields.delete(view);
    };
  }, [isInvalid, invalidFields]);

  return viewRef;
}
