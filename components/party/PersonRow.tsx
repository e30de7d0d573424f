import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UnconfirmedBadge } from '@/components/offline/UnconfirmedBadge';
import { AttendanceBadge } from '@/components/people/AttendanceBadge';
import { PartyAvatar } from '@/components/people/PartyAvatar';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { Row } from '@/components/ui/Row';
import { rowStyles } from '@/components/ui/RowContent';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { findPartyRestriction } from '@/domain/party/commandContext';
import { listCommandsForPerson } from '@/domain/party/commandTargets';
import {
  describeAnswerStatus,
  describeAssignments,
} from '@/domain/party/describeAnswers';
import { getPersonName } from '@/domain/party/persons';
import { getAttendanceState } from '@/domain/party/questionState';
import type { PartyEditor } from '@/hooks/usePartyCommands';
import type { Person } from '@/schemas/party';
import type { Places } from '@/schemas/places';

type PersonRowProps = {
  editor: PartyEditor;
  person: Person;
  places: Places | null;
  onPress: () => void;
  onOpenOptions: () => void;
};

export function PersonRow({
  editor,
  person,
  places,
  onPress,
  onOpenOptions,
}: PersonRowProps) {
  const { t } = useTranslation();
  const { party, context, isOwnParty } = editor;
  const { going } = getAttendanceState(person, {
    ...editor,
    places,
  });
  const isPending =
    listCommandsForPerson(editor.pendingCommands, person.id).length > 0;
  const name = getPersonName(party, person);
  const status =
    going.isWaiting && going.queuePosition !== null
      ? t('answer.waitingList.position', { position: going.queuePosition })
      : describeAnswerStatus(person, context.event, context.now, t);
  const isGoingUnconfirmed = going.isSelected && !going.isConfirmed;

  return (
    <Row gap="none" testID="party-person" style={styles.container}>
      <PressableScale
        onPress={onPress}
        isRow
        style={[rowStyles.row, styles.button]}
      >
        <PartyAvatar party={party} person={person} size={40} />
        <Stack flex={1} gap="xs">
          <Text weight="semibold">
            {isOwnParty && person.isSelf
              ? t('event.party.you', { name })
              : name}
          </Text>
          <Row gap="xs" isWrapping>
            {!isGoingUnconfirmed && (
              <AttendanceBadge
                status={going.isWaiting ? 'waiting' : person.attending}
              />
            )}
            {describeAssignments(person, context.event, t).map(
              (label, index) => (
                <Badge
                  key={index}
                  tone="primary"
                  icon="bookmark"
                  label={label}
                />
              ),
            )}
            {isPending && <UnconfirmedBadge />}
            {!isPending && status ? (
              <Text variant="caption" tone="secondary">
                {status}
              </Text>
            ) : null}
          </Row>
        </Stack>
      </PressableScale>
      {findPartyRestriction(editor.context) === null && (
        <IconButton
          icon="more-vertical"
          tone="neutral"
          label={t('event.party.options', { name })}
          onPress={onOpenOptions}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { paddingRight: spacing.xs },
  button: { flex: 1, paddingRight: 0, paddingVertical: spacing.md },
});
