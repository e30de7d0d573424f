import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PartyAvatar } from '@/components/people/PartyAvatar';
import { RoleBadge } from '@/components/people/RoleBadge';
import { Badge } from '@/components/ui/Badge';
import { CopyRow } from '@/components/ui/CopyRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { getPartyName } from '@/domain/party/persons';
import type { Role } from '@/schemas/member';
import type { Party } from '@/schemas/party';

type PartyHeaderProps = { party: Party; partyRole: Role };

function MembershipBadge({ party: { status, hasMember } }: { party: Party }) {
  const { t } = useTranslation();
  if (status !== 'active')
    return (
      <Badge icon="log-out" label={t(`panel.attendees.statuses.${status}`)} />
    );
  return hasMember ? (
    <Badge icon="smartphone" tone="info" label={t('panel.joined')} />
  ) : (
    <Badge icon="edit-3" label={t('panel.notJoined')} />
  );
}

export function PartyHeader({ party, partyRole }: PartyHeaderProps) {
  const { t } = useTranslation();
  const { name } = party.persons[0];
  const { sharedFullName } = party;

  return (
    <ListGroup>
      <Row gap="md" style={styles.identity}>
        <PartyAvatar party={party} size={56} />
        <Stack gap="xs" flex={1}>
          <Text variant="title" headingLevel={2}>
            {getPartyName(party)}
          </Text>
          {sharedFullName !== null && sharedFullName !== name && (
            <Text variant="caption" tone="secondary">
              {t('panel.party.fullName', { name: sharedFullName })}
            </Text>
          )}
          <Row gap="xs" isWrapping>
            <RoleBadge role={partyRole} />
            <MembershipBadge party={party} />
          </Row>
        </Stack>
      </Row>
      <CopyRow label={t('payments.reference')} value={party.reference} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  identity: { padding: spacing.lg },
});
