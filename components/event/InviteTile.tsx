import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/components/ui/ActionTile';
import { useRootNavigation } from '@/hooks/useRootNavigation';

type InviteTileProps = { eventId: string };

export function InviteTile({ eventId }: InviteTileProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <ActionTile
      icon="send"
      tone="coral"
      title={t('home.tiles.invite')}
      subtitle={t('home.tiles.inviteDetail')}
      onPress={() => navigation.navigate('Share', { eventId })}
    />
  );
}
