import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { SheetModal } from '@/components/ui/SheetModal';
import type { SheetPanelProps } from '@/components/ui/SheetPanel';
import {
  SheetDepthContext,
  SheetOpenContext,
  useSheetPresentation,
} from '@/components/ui/useSheetPresentation';

export type SheetProps = SheetPanelProps & { isOpen: boolean };

/** Returns how many times `isOpen` has become true. */
function useOpenCount(isOpen: boolean): number {
  const [state, setState] = useState({ isOpen, count: 0 });
  if (state.isOpen !== isOpen)
    setState({ isOpen, count: state.count + (isOpen ? 1 : 0) });
  return state.count;
}

/** A Modal would cover the screen that a link or a notification opens. */
function useCloseOnBlur(isOpen: boolean, onClose: () => void): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (isOpen) return navigation?.addListener('blur', () => onClose());
  }, [navigation, isOpen, onClose]);
}

/** Children mount each time the sheet opens, so their state starts fresh. */
export function Sheet(props: SheetProps) {
  const { isOpen } = props;
  const onClose = useLatestCallback(props.onClose);
  const depth = useContext(SheetDepthContext);
  const isPresented = useSheetPresentation(isOpen, depth);
  const openCount = useOpenCount(isOpen);
  useCloseOnBlur(isOpen, onClose);

  useEffect(() => {
    // KeyboardAvoidingView ignores a keyboard that was visible before it mounted.
    if (isOpen && Keyboard.isVisible()) Keyboard.dismiss();
  }, [isOpen]);

  if (!isPresented) return null;

  return (
    <SheetOpenContext value={isOpen}>
      <SheetModal {...props} onClose={onClose} openCount={openCount} />
    </SheetOpenContext>
  );
}
