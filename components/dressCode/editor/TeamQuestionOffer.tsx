import { useTranslation } from 'react-i18next';
import { SwatchStrip } from '@/components/dressCode/SwatchStrip';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import {
  buildTeamQuestion,
  DEFAULT_TEAM_CAPACITY,
  type TeamQuestion,
} from '@/domain/dressCode/teamQuestion';
import type { DressCodeFields } from '@/schemas/dressCode';

type TeamQuestionOfferProps = {
  fields: DressCodeFields;
  isAdded: boolean;
  onAdd: (question: TeamQuestion) => void;
};

export function TeamQuestionOffer({
  fields,
  isAdded,
  onAdd,
}: TeamQuestionOfferProps) {
  const { t } = useTranslation();
  if (isAdded)
    return <Banner tone="success" message={t('dressCode.teams.added')} />;

  const question = buildTeamQuestion(fields, t);

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="cardTitle">{t('dressCode.teams.title')}</Text>
        <SwatchStrip
          swatches={question.options.flatMap(({ swatch }) => swatch ?? [])}
        />
      </Row>
      <Text variant="caption" tone="secondary">
        {t('dressCode.teams.description', { capacity: DEFAULT_TEAM_CAPACITY })}
      </Text>
      <Button
        variant="tinted"
        icon="users"
        label={t('dressCode.teams.add')}
        onPress={() => onAdd(question)}
        isSmall
      />
    </Card>
  );
}
