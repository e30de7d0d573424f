import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type StatusTone = 'info' | 'success' | 'warning' | 'danger';

export const STATUS_ICONS: Record<StatusTone, IconName> = {
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

type BannerProps = {
  tone?: StatusTone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  onDismiss?: () => void;
  testID?: string;
};

export function Banner({
  tone = 'info',
  icon = STATUS_ICONS[tone],
  title,
  message,
  action,
  secondaryAction,
  onDismiss,
  testID,
}: BannerProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  useAnnouncement(tone === 'danger' ? (title ?? message) : undefined);

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      testID={testID}
      style={[styles.banner, { backgroundColor: tones[tone].background }]}
    >
      <Row gap="none" align="flex-start">
        <Row flex={1} align="flex-start" style={styles.content}>
          <Icon name={icon} size={18} tone={tone} />
          <Stack gap="xxs" flex={1}>
            {title ? (
              <Text variant="label" weight="semibold" tone={tone}>
                {title}
              </Text>
            ) : null}
            {message ? (
              <Text variant="label" weight="regular">
                {message}
              </Text>
            ) : null}
          </Stack>
        </Row>
        {onDismiss && (
          <IconButton
            icon="x"
            label={t('common.dismiss')}
            tone={tone}
            onPress={onDismiss}
          />
        )}
      </Row>
      {action && (
        <Row isWrapping style={styles.actions}>
          <Button {...action} variant="ghost" isSmall />
          {secondaryAction && (
            <Button {...secondaryAction} variant="ghost" isSmall />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.card },
  content: { padding: spacing.md },
  // Aligns the first button's label with the message.
  actions: { marginTop: -spacing.md, paddingLeft: 30 },
});
