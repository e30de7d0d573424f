import { useTranslation } from 'react-i18next';
import { InviteTile } from '@/components/event/InviteTile';
import { ActionTile } from '@/components/ui/ActionTile';
import { Row } from '@/components/ui/Row';
import { useRootNavigation } from '@/hooks/useRootNavigation';

type AdministratorTilesProps = { eventId: string };

export function AdministratorTiles({ eventId }: AdministratorTilesProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <Row gap="md" align="stretch" isWrapping>
      <InviteTile eventId={eventId} />
      <ActionTile
        icon="settings"
        tone="teal"
        title={t('event.settings')}
        subtitle={t('event.settingsDetail')}
        onPress={() => navigation.navigate('Settings', { eventId })}
      />
    </Row>
  );
}
