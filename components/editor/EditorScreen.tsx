import { createContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import {
  useAnimatedRef,
  useReducedMotion,
  type AnimatedRef,
} from 'react-native-reanimated';
import { AppScreen, type AppScreenProps } from '@/components/shell/AppScreen';
import { InvalidFieldsContext } from '@/components/ui/useInvalidFieldRef';
import { spacing } from '@/constants/theme';

type EditorScreenProps = Omit<AppScreenProps, 'scrollRef'> & {
  /** Each increase scrolls to the first error. */
  invalidSubmitCount: number;
};

/** Lets collapsed sections open and lay out their errors before they are measured. */
const LAYOUT_DELAY_MS = 100;
/** Keeps the field's label in view. */
const SCROLL_MARGIN = 72;

/** The screen's scroll view, which a `SortableList` scrolls during a drag. */
export const EditorScrollContext = createContext<
  AnimatedRef<ScrollView> | undefined
>(undefined);

function measureTop(view: View): Promise<number> {
  return new Promise((resolve) =>
    view.measureInWindow((_left, top) => resolve(top)),
  );
}

export function EditorScreen({
  invalidSubmitCount,
  children,
  ...screenProps
}: EditorScreenProps) {
  const scrollRef = useAnimatedRef<ScrollView>();
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (invalidSubmitCount === 0) return;

    async function scrollToFirstError() {
      if (!contentRef.current || invalidFields.size === 0) return;
      const [contentTop, fieldTops] = await Promise.all([
        measureTop(contentRef.current),
        Promise.all([...invalidFields].map(measureTop)),
      ]);
      scrollRef.current?.scrollTo({
        y: Math.max(0, Math.min(...fieldTops) - contentTop - SCROLL_MARGIN),
        animated: !isMotionReduced,
      });
    }

    const timeout = setTimeout(scrollToFirstError, LAYOUT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [invalidSubmitCount, invalidFields, scrollRef, isMotionReduced]);

  return (
    <AppScreen {...screenProps} scrollRef={scrollRef}>
      <EditorScrollContext value={scrollRef}>
        <InvalidFieldsContext value={invalidFields}>
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {children}
          </View>
        </InvalidFieldsContext>
      </EditorScrollContext>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
