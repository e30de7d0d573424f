import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

type SectionProps = {
  title: string;
  subtitle?: string;
  action?: ButtonAction;
  children: ReactNode;
};

export function Section({ title, subtitle, action, children }: SectionProps) {
  return (
    <Stack gap={action && !subtitle ? 'xs' : 'md'}>
      <Stack gap="xxs">
        <Row gap="none" justify="space-between" isWrapping>
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          {action && <Button {...action} variant="ghost" isSmall />}
        </Row>
        <Caption text={subtitle} />
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
