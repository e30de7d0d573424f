import { useTranslation } from 'react-i18next';
import { AdviceRow } from '@/components/dressCode/guide/AdviceRow';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { GARMENT_CATEGORIES, type FormalityLevel } from '@/constants/dressCode';

type GarmentAdviceProps = { level: FormalityLevel };

export function GarmentAdvice({ level }: GarmentAdviceProps) {
  const { t } = useTranslation();

  return (
    <Card>
      <Text variant="cardTitle" headingLevel={2}>
        {t('dressCode.guide.whatWorks')}
      </Text>
      {GARMENT_CATEGORIES.map((category) => (
        <AdviceRow
          key={category}
          pictogram={category}
          tone="primary"
          title={t(`dressCode.garments.${category}`)}
          advice={t(`dressCode.levels.${level}.${category}`)}
        />
      ))}
      <Divider />
      <AdviceRow
        pictogram="leaveAtHome"
        tone="coral"
        title={t('dressCode.guide.leaveAtHome')}
        advice={t(`dressCode.levels.${level}.leaveAtHome`)}
      />
    </Card>
  );
}
