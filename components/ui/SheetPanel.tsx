import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  memo,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useKeyboardVisibility } from '@/components/ui/useKeyboardVisibility';
import {
  SHEET_CLOSE_DURATION_MS,
  SheetOpenContext,
} from '@/components/ui/useSheetPresentation';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type SheetPanelProps = {
  /** A request to close. The sheet stays open until `isOpen` is false. */
  onClose: () => void;
  title: string;
  children: ReactNode;
};

type SheetFrameProps = SheetPanelProps & {
  sheetRef: Ref<BottomSheet>;
  onSwipeClose: () => void;
};

const OPEN_ANIMATION = { duration: 240 };

// The library's background and handle have a slider role and untranslated labels.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.surfaceRaised },
      ]}
    />
  );
}

function SheetHandle() {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View
        style={[
          styles.handleIndicator,
          { backgroundColor: colors.controlBorder },
        ]}
      />
    </View>
  );
}

function SheetContent({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const bottomInset = useKeyboardVisibility() ? 0 : insets.bottom;
  return (
    <View style={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}>
      {children}
    </View>
  );
}

const SheetFrame = memo(function SheetFrame({
  title,
  onClose,
  children,
  sheetRef,
  onSwipeClose,
}: SheetFrameProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      // An attached sheet clips its container, which a browser scrolls on focus.
      detached
      enableOverDrag={false}
      enablePanDownToClose
      enableContentPanningGesture={false}
      animationConfigs={OPEN_ANIMATION}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={onSwipeClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetContent>
          <Row>
            <Text variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="x"
              label={t('common.close')}
              tone="neutral"
              isTinted
              onPress={onClose}
            />
          </Row>
          {children}
        </SheetContent>
      </BottomSheetScrollView>
    </BottomSheet>
  );
});

export function SheetPanel(props: SheetPanelProps) {
  const { onClose } = props;
  const isOpen = useContext(SheetOpenContext);
  const sheetRef = useRef<BottomSheet>(null);
  const [swipeCount, setSwipeCount] = useState(0);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.close({ duration: SHEET_CLOSE_DURATION_MS });
    // Restores a sheet that was swiped down but that the caller keeps open.
    else if (swipeCount > 0) sheetRef.current?.expand();
  }, [isOpen, swipeCount]);

  const handleSwipeClose = useLatestCallback(() => {
    if (!isOpen) return;
    onClose();
    setSwipeCount((count) => count + 1);
  });

  return (
    <SheetFrame
      {...props}
      sheetRef={sheetRef}
      onSwipeClose={handleSwipeClose}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: 10 },
  handleIndicator: { width: 36, height: 4, borderRadius: radii.pill },
  content: {
    gap: spacing.lg,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.xxs,
  },
  title: { flex: 1 },
});
