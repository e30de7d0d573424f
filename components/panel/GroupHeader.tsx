import { StyleSheet } from 'react-native';
import { Caption } from '@/components/ui/Caption';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text, type TextTone } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

type GroupHeaderProps = {
  title: string;
  subtitle?: string;
  count?: number;
  tone?: TextTone;
};

export function GroupHeader({
  title,
  subtitle,
  count,
  tone,
}: GroupHeaderProps) {
  return (
    <Row style={groupHeaderStyles.header}>
      <Stack gap="xxs" flex={1}>
        <Text weight="semibold" tone={tone}>
          {title}
        </Text>
        <Caption text={subtitle} />
      </Stack>
      {count !== undefined && (
        <Text weight="semibold" tone={tone}>
          {count}
        </Text>
      )}
    </Row>
  );
}

export const groupHeaderStyles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
