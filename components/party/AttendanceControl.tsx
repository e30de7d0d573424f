import { dequal } from 'dequal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import {
  describeDeadline,
  describeDeposit,
  describeEventPlaces,
} from '@/components/answer/describeTerms';
import { WaitingListControl } from '@/components/answer/WaitingListControl';
import { UnconfirmedBadge } from '@/components/offline/UnconfirmedBadge';
import { describeDropOut } from '@/components/party/describeDropOut';
import { Caption } from '@/components/ui/Caption';
import { confirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { findPartyRestriction } from '@/domain/party/commandContext';
import { getAttendanceState } from '@/domain/party/questionState';
import { joinDetails } from '@/domain/text/joinDetails';
import type { PartyEditor } from '@/hooks/usePartyCommands';
import type { Attending, Person } from '@/schemas/party';
import type { Places } from '@/schemas/places';

type AttendanceControlProps = {
  editor: PartyEditor;
  person: Person;
  places: Places | null;
};

type AttendanceFieldsProps = {
  title: string;
  state: ReturnType<typeof getAttendanceState>;
  personId: string;
  reply: Attending | null;
  format: PartyEditor['format'];
  isDisabled: boolean;
  onReply: (attending: Attending) => void;
  onCommand: PartyEditor['submitCommand'];
};

const REPLIES: Attending[] = ['yes', 'unknown', 'no'];

const AttendanceFields = memo(function AttendanceFields({
  title,
  state,
  personId,
  reply,
  format,
  isDisabled,
  onReply,
  onCommand,
}: AttendanceFieldsProps) {
  const { t } = useTranslation();
  const { going, canGo } = state;
  const { priceCents } = going.option;
  const terms = joinDetails([
    priceCents
      ? t('invitation.price', { amount: format.formatCents(priceCents) })
      : null,
    describeDeposit(going.option, format, t),
    !going.isSelected && describeEventPlaces(going.freeCount, t),
    describeDeadline(state, format, t),
  ]);

  return (
    <Stack gap="sm" testID="attendance">
      <Stack gap="xxs">
        <Row justify="space-between" gap="xs" isWrapping>
          <Text variant="heading">{title}</Text>
          {state.isPending && <UnconfirmedBadge />}
        </Row>
        <Caption text={terms} />
      </Stack>
      <SegmentedControl
        label={title}
        options={REPLIES.map((value) => ({
          value,
          label: t(`ledger.attending.${value}`),
          isDisabled: value === 'yes' && !canGo,
        }))}
        value={reply}
        onChange={(attending) => {
          if (attending !== reply) onReply(attending);
        }}
        isDisabled={isDisabled}
      />
      <WaitingListControl
        state={going}
        personId={personId}
        format={format}
        onCommand={onCommand}
      />
    </Stack>
  );
}, dequal);

/** Going, not sure or not going for one person, with the event's waiting list when it is full. */
export function AttendanceControl({
  editor,
  person,
  places,
}: AttendanceControlProps) {
  const { t } = useTranslation();
  const { format, submitCommand } = editor;
  const state = getAttendanceState(person, { ...editor, places });
  const title =
    editor.isOwnParty && person.isSelf
      ? t('answer.attendanceSelf')
      : t('answer.attendanceOther', { name: person.name });

  async function confirmDropOut(attending: 'no' | 'unknown') {
    const message = describeDropOut(editor, [person.id], t);
    if (message === '') return true;
    return confirm({
      title: t(`event.dropOut.${attending}Title`, { name: person.name }),
      message,
      confirmLabel: t('event.dropOut.confirm'),
      isDestructive: true,
    });
  }

  const changeReply = useLatestCallback(async (attending: Attending) => {
    if (attending === 'yes' || (await confirmDropOut(attending)))
      submitCommand({
        type: 'setAttendance',
        personIds: [person.id],
        attending,
      });
  });

  return (
    <AttendanceFields
      title={title}
      state={state}
      personId={person.id}
      reply={state.going.isWaiting ? null : person.attending}
      format={format}
      isDisabled={findPartyRestriction(editor.context) !== null}
      onReply={changeReply}
      onCommand={submitCommand}
    />
  );
}
