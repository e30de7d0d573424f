import { StyleSheet } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconChip } from '@/components/ui/IconChip';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing, type Tone } from '@/constants/theme';

type TopicRowProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
};

export function TopicRow({ icon, tone, title, body }: TopicRowProps) {
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <IconChip icon={icon} tone={tone} size={36} />
      <Stack gap="xs" flex={1}>
        <Text weight="semibold" headingLevel={3}>
          {title}
        </Text>
        <Text variant="label" weight="regular" tone="secondary">
          {body}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg },
});
