import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

type HostWordsProps = { text: string };

export function HostWords({ text }: HostWordsProps) {
  const { t } = useTranslation();

  return (
    <Card tone="primary" gap="xs">
      <Row gap="xs">
        <Icon name="message-circle" size={14} tone="primary" />
        <Text variant="small" tone="primary">
          {t('dressCode.guide.hostWords')}
        </Text>
      </Row>
      <Text variant="cardTitle" weight="medium">
        {text}
      </Text>
    </Card>
  );
}
