import { useEffect, useId, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { STATUS_ICONS } from '@/components/ui/Banner';
import { FadeIn } from '@/components/ui/FadeIn';
import { Icon } from '@/components/ui/Icon';
import {
  hideToast,
  useToastStore,
  type Toast,
} from '@/components/ui/showToast';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useFontStyle } from '@/components/ui/useFontStyle';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/** A Modal covers the root host, so each sheet mounts its own and the latest one renders. */
export function ToastHost() {
  const hostId = useId();
  const toast = useToastStore((state) => state.toast);
  const shownToast = useHostStore(({ hostIds }) =>
    hostIds[0] === hostId ? toast : null,
  );

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [hostId, ...hostIds] }));
    return () =>
      useHostStore.setState(({ hostIds }) => ({
        hostIds: hostIds.filter((id) => id !== hostId),
      }));
  }, [hostId]);

  return shownToast ? <ToastMessage toast={shownToast} /> : null;
}

const SUCCESS_DURATION_MS = 2500;
const DEFAULT_DURATION_MS = 6000;

function ToastMessage({ toast }: { toast: Toast }) {
  const { tones, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const fontStyle = useFontStyle('semibold');
  const flashMessageRef = useRef<FlashMessage>(null);
  const { background, foreground, solid } = tones[toast.tone];
  // A toast without an action never blocks the header below it.
  const pointerEvents = toast.onPress ? 'auto' : 'none';
  useAnnouncement(toast.message);

  useEffect(() => {
    flashMessageRef.current?.showMessage({
      message: toast.message,
      onPress: () => {
        hideToast();
        toast.onPress?.();
      },
    });
    const timer = setTimeout(
      hideToast,
      toast.tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="alert"
      style={[
        styles.container,
        { top: insets.top + spacing.sm, pointerEvents },
      ]}
    >
      {/* The library's own animation needs the native driver and ignores reduced motion. */}
      <FadeIn>
        <FlashMessage
          ref={flashMessageRef}
          canRegisterAsDefault={false}
          animated={false}
          autoHide={false}
          position={{ top: 0 }}
          icon="info"
          renderFlashMessageIcon={() => (
            <Icon name={STATUS_ICONS[toast.tone]} tone={toast.tone} />
          )}
          style={[
            styles.toast,
            {
              backgroundColor: background,
              borderColor: solid,
              boxShadow: shadows.floating,
              pointerEvents,
            },
          ]}
          titleStyle={[styles.message, fontStyle, { color: foreground }]}
        />
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
  toast: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  message: { marginLeft: spacing.sm, marginRight: spacing.xl, lineHeight: 20 },
});
