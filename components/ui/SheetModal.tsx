import { memo, useContext } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '@/components/ui/Backdrop';
import { SheetPanel, type SheetPanelProps } from '@/components/ui/SheetPanel';
import { ToastHost } from '@/components/ui/ToastHost';
import {
  SheetDepthContext,
  SheetOpenContext,
  useSheetCovered,
} from '@/components/ui/useSheetPresentation';
import { sizes, spacing } from '@/constants/theme';

type SheetModalProps = SheetPanelProps & {
  isOpen: boolean;
  /** A new value mounts `children` again. */
  openCount: number;
};

function SheetBackdrop({ onPress }: { onPress: () => void }) {
  return (
    <Backdrop isVisible={useContext(SheetOpenContext)} onPress={onPress} />
  );
}

/** Shows toasts above an open sheet, and blocks presses on a closing one. */
function SheetOverlay() {
  if (useContext(SheetOpenContext)) return <ToastHost />;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** Keeps its last props while closing, when callers have often cleared their selection. */
export const SheetModal = memo(
  function SheetModal({
    title,
    onClose,
    openCount,
    children,
  }: SheetModalProps) {
    const insets = useSafeAreaInsets();
    const depth = useContext(SheetDepthContext);
    const isCovered = useSheetCovered(depth);

    return (
      <Modal
        aria-label={title}
        aria-hidden={isCovered}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={[
          'portrait',
          'portrait-upside-down',
          'landscape',
        ]}
        onRequestClose={() => onClose()}
      >
        <GestureHandlerRootView style={styles.fill}>
          <SheetBackdrop onPress={onClose} />
          {/* Shrinking the container lifts the sheet, so plain TextFields work inside it. */}
          <KeyboardAvoidingView
            behavior="padding"
            onAccessibilityEscape={onClose}
            style={[styles.column, { paddingTop: insets.top + spacing.xl }]}
          >
            <View style={styles.column}>
              <SheetDepthContext value={depth + 1}>
                <SheetPanel key={openCount} title={title} onClose={onClose}>
                  {children}
                </SheetPanel>
              </SheetDepthContext>
            </View>
          </KeyboardAvoidingView>
          <SheetOverlay />
        </GestureHandlerRootView>
      </Modal>
    );
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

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
