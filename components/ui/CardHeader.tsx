import type { ReactNode } from 'react';
import { Caption } from '@/components/ui/Caption';
import type { IconName } from '@/components/ui/Icon';
import { IconChip } from '@/components/ui/IconChip';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';

type CardHeaderProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string | null;
  action?: ReactNode;
};

export function CardHeader({
  icon,
  tone,
  title,
  subtitle,
  action,
}: CardHeaderProps) {
  return (
    <Row gap="md">
      <IconChip icon={icon} tone={tone} />
      <Stack flex={1} gap="xxs">
        <Text variant="cardTitle">{title}</Text>
        <Caption text={subtitle} />
      </Stack>
      {action}
    </Row>
  );
}
