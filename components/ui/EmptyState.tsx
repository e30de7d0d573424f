import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { type IconName } from '@/components/ui/Icon';
import { IconChip } from '@/components/ui/IconChip';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing, type Tone } from '@/constants/theme';

type EmptyStateProps = {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
};

export function EmptyState({
  title,
  message,
  icon = 'inbox',
  tone,
  illustration,
  action,
  secondaryAction,
}: EmptyStateProps) {
  return (
    <Stack gap="xl" style={styles.container}>
      <Stack gap="sm" align="center">
        {illustration ?? <IconChip icon={icon} tone={tone} size={56} />}
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {(action || secondaryAction) && (
        <Stack gap="sm">
          {action && <Button {...action} />}
          {secondaryAction && (
            <Button {...secondaryAction} variant="secondary" />
          )}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    paddingVertical: spacing.xl,
  },
});
