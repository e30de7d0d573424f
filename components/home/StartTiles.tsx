import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/components/ui/ActionTile';
import { Row } from '@/components/ui/Row';

type StartTilesProps = {
  onSelect: (routeName: 'CreateEvent' | 'Join') => void;
};

export function StartTiles({ onSelect }: StartTilesProps) {
  const { t } = useTranslation();

  return (
    <Row gap="md" align="stretch" isWrapping>
      <ActionTile
        icon="plus"
        tone="coral"
        title={t('home.create')}
        subtitle={t('home.createDetail')}
        onPress={() => onSelect('CreateEvent')}
      />
      <ActionTile
        icon="log-in"
        tone="teal"
        title={t('home.join')}
        subtitle={t('home.joinDetail')}
        onPress={() => onSelect('Join')}
      />
    </Row>
  );
}
