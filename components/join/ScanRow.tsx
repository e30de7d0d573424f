import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

type ScanRowProps = { onPress: () => void };

export function ScanRow({ onPress }: ScanRowProps) {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <ListRow
        icon="camera"
        tone="yellow"
        title={t('join.scan.title')}
        subtitle={t('join.scan.subtitle')}
        onPress={onPress}
      />
    </ListGroup>
  );
}
