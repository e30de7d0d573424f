import { useTranslation } from 'react-i18next';
import { BrandMark } from '@/components/brand/BrandMark';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

export function Wordmark() {
  const { t } = useTranslation();

  return (
    <Row>
      <BrandMark size={34} />
      <Text variant="title" headingLevel={null} allowFontScaling={false}>
        {t('common.appName')}
      </Text>
    </Row>
  );
}
