import { useTranslation } from 'react-i18next';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Backdrop } from '@/components/ui/Backdrop';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { type ConfirmOptions } from '@/components/ui/confirm';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';

type DialogProps = ConfirmOptions & {
  onResolve: (isConfirmed: boolean) => void;
};

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onResolve,
}: DialogProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const handleCancel = () => onResolve(false);

  const content = (
    <View
      onAccessibilityEscape={handleCancel}
      style={[
        StyleSheet.absoluteFill,
        styles.container,
        { paddingVertical: insets.top + spacing.xl },
      ]}
    >
      <Backdrop onPress={handleCancel} />
      <Card padding="xl" gap="xl" style={styles.card}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.text}
        >
          <Text variant="heading">{title}</Text>
          {message ? <Text tone="secondary">{message}</Text> : null}
        </ScrollView>
        {/* Cancel is first in focus order, so a stray Enter never confirms. */}
        <Stack gap="sm" style={styles.buttons}>
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="tinted"
            onPress={handleCancel}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onResolve(true)}
          />
        </Stack>
      </Card>
    </View>
  );

  // iOS cannot present a Modal while a sibling Modal, such as a sheet, is open.
  if (Platform.OS === 'ios')
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {content}
      </FullWindowOverlay>
    );

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={handleCancel}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  card: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    borderRadius: radii.hero,
  },
  text: { gap: spacing.sm },
  buttons: { flexDirection: 'column-reverse' },
});
