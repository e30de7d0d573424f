import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '@/components/ui/Backdrop';
import { SheetPanel, type SheetProps } from '@/components/ui/SheetPanel';
import { ToastHost } from '@/components/ui/ToastHost';
import {
  SheetDepthContext,
  useSheetCovered,
  useSheetPresentation,
} from '@/components/ui/useSheetPresentation';
import { sizes, spacing } from '@/constants/theme';

/** Returns how many times `isOpen` has become true. */
function useOpenCount(isOpen: boolean): number {
  const [state, setState] = useState({ isOpen, count: 0 });
  if (state.isOpen !== isOpen)
    setState({ isOpen, count: state.count + (isOpen ? 1 : 0) });
  return state.count;
}

/** A Modal would cover the screen that a link or a notification opens. */
function useCloseOnBlur({ isOpen, onClose }: SheetProps): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (isOpen) return navigation?.addListener('blur', () => onClose());
  }, [navigation, isOpen, onClose]);
}

/** Children mount each time the sheet opens, so their state starts fresh. */
export function Sheet(props: SheetProps) {
  const { isOpen, onClose, title } = props;
  const insets = useSafeAreaInsets();
  const depth = useContext(SheetDepthContext);
  const isPresented = useSheetPresentation(isOpen, depth);
  const isCovered = useSheetCovered(depth);
  const openCount = useOpenCount(isOpen);
  useCloseOnBlur(props);

  useEffect(() => {
    // KeyboardAvoidingView ignores a keyboard that was visible before it mounted.
    if (isOpen && Keyboard.isVisible()) Keyboard.dismiss();
  }, [isOpen]);

  if (!isPresented) return null;

  return (
    <Modal
      aria-label={title}
      aria-hidden={isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Backdrop isVisible={isOpen} onPress={onClose} />
        {/* Shrinking the container lifts the sheet, so plain TextFields work inside it. */}
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onClose}
          style={[styles.column, { paddingTop: insets.top + spacing.xl }]}
        >
          <View style={styles.column}>
            <SheetDepthContext value={depth + 1}>
              <SheetPanel key={openCount} {...props} />
            </SheetDepthContext>
          </View>
        </KeyboardAvoidingView>
        {isOpen && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
});
