import type { StyleProp, ViewStyle } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

type LabeledDividerProps = { label: string; style?: StyleProp<ViewStyle> };

export function LabeledDivider({ label, style }: LabeledDividerProps) {
  return (
    <Row gap="md" style={style}>
      <Stack flex={1}>
        <Divider />
      </Stack>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Stack flex={1}>
        <Divider />
      </Stack>
    </Row>
  );
}
