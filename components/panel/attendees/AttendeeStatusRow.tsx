import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AttendeeRow } from '@/components/panel/AttendeeRow';
import { AttendeeStatusBadge } from '@/components/panel/AttendeeStatusBadge';
import { RoleBadge } from '@/components/people/RoleBadge';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Attendee } from '@/domain/panel/attendees';
import { formatAnswers } from '@/domain/panel/responses';
import { listMissingQuestions } from '@/domain/party/progress';
import { joinDetails } from '@/domain/text/joinDetails';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { EventRecord } from '@/schemas/event';
import type { Role } from '@/schemas/member';

type AttendeeStatusRowProps = {
  attendee: Attendee;
  event: EventRecord;
  partyRole: Role;
  isWide: boolean;
};

export const AttendeeStatusRow = memo(function AttendeeStatusRow({
  attendee,
  event,
  partyRole,
  isWide,
}: AttendeeStatusRowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { party, person, status } = attendee;
  const missingCount =
    status === 'yes' ? listMissingQuestions(person, event).length : 0;

  const badges = (
    <>
      {person.isSelf && <RoleBadge role={partyRole} />}
      <AttendeeStatusBadge attendee={attendee} />
    </>
  );

  return (
    <AttendeeRow
      attendee={attendee}
      subtitle={joinDetails([
        person.isSelf &&
          party.sharedFullName !== person.name &&
          party.sharedFullName,
        missingCount > 0 && t('event.party.missing', { count: missingCount }),
        missingCount === 0 &&
          person.isSelf &&
          !party.hasMember &&
          t('panel.notJoined'),
      ])}
      trailing={
        isWide ? (
          <Row gap="lg" style={styles.columns}>
            <Text
              variant="caption"
              tone="secondary"
              numberOfLines={1}
              style={styles.answers}
            >
              {formatAnswers(person, event.questions)}
            </Text>
            <Row gap="xs">{badges}</Row>
          </Row>
        ) : (
          <Stack gap="xxs" align="flex-end">
            {badges}
          </Stack>
        )
      }
      onPress={() =>
        navigation.navigate('Party', { eventId: event.id, partyId: party.id })
      }
    />
  );
});

const styles = StyleSheet.create({
  columns: { width: '64%' },
  answers: { flex: 1 },
});
