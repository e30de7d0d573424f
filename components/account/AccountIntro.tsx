import type { ReactNode } from 'react';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

type AccountIntroProps = { artwork: ReactNode; title: string; message: string };

export function AccountIntro({ artwork, title, message }: AccountIntroProps) {
  return (
    <Stack gap="sm" align="center">
      {artwork}
      <Text variant="title" align="center">
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {message}
      </Text>
    </Stack>
  );
}
