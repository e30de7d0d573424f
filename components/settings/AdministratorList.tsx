import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { RoleBadge } from '@/components/people/RoleBadge';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { formatMarkedName } from '@/domain/names/shownName';
import type { Member } from '@/schemas/member';

type AdministratorListProps = {
  administrators: Member[];
  ownPartyId: string;
  isBusy: boolean;
  onDemote: (partyId: string, name: string) => void;
};

function compareAdministrators(first: Member, second: Member): number {
  if (first.role !== second.role) return first.role === 'organizer' ? -1 : 1;
  return first.joinedAt - second.joinedAt;
}

export function AdministratorList({
  administrators,
  ownPartyId,
  isBusy,
  onDemote,
}: AdministratorListProps) {
  const { t } = useTranslation();

  return (
    <ListGroup role="group" aria-label={t('settings.administrators.title')}>
      {[...administrators]
        .sort(compareAdministrators)
        .map(({ partyId, role, shownName, nameMark }) => {
          const name = formatMarkedName(shownName, nameMark);
          return (
            <ListRow
              key={partyId}
              title={name}
              subtitle={
                partyId === ownPartyId
                  ? t('settings.administrators.you')
                  : undefined
              }
              leading={<PersonAvatar name={shownName} nameMark={nameMark} />}
              trailing={<RoleBadge role={role} />}
              action={
                role !== 'organizer' && (
                  <IconButton
                    icon="user-minus"
                    tone="danger"
                    label={t('settings.administrators.demoteLabel', { name })}
                    isDisabled={isBusy}
                    onPress={() => onDemote(partyId, name)}
                  />
                )
              }
            />
          );
        })}
    </ListGroup>
  );
}
