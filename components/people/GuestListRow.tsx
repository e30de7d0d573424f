import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { RoleBadge } from '@/components/people/RoleBadge';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { formatMarkedName } from '@/domain/names/shownName';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Member } from '@/schemas/member';

type GuestListRowProps = { member: Member; isSelf: boolean };

export function GuestListRow({ member, isSelf }: GuestListRowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { eventId, shownName, nameMark, role, goingCompanionCount } = member;

  return (
    <ListRow
      isFlush
      testID="guest-row"
      leading={<PersonAvatar name={shownName} nameMark={nameMark} />}
      title={formatMarkedName(shownName, nameMark)}
      subtitle={isSelf ? t('profile.guestList.self') : undefined}
      trailing={
        <Row gap="xs">
          <RoleBadge role={role} />
          {goingCompanionCount > 0 && (
            <Badge label={`+${goingCompanionCount}`} icon="users" tone="teal" />
          )}
        </Row>
      }
      onPress={
        isSelf ? () => navigation.navigate('EventName', { eventId }) : undefined
      }
    />
  );
}
