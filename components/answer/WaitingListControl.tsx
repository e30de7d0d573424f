import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Row';
import type { OptionState } from '@/domain/party/questionState';
import { formatOptionLabel } from '@/domain/payments/describePayment';
import type { EventFormat } from '@/hooks/useEventFormat';
import type { SubmitCommand } from '@/hooks/usePartyCommands';

type WaitingListControlProps = {
  state: OptionState;
  personId: string;
  /** Whether getting the place would replace the person's current choice. */
  replacesChoice?: boolean;
  format: EventFormat;
  onCommand: SubmitCommand;
  style?: StyleProp<ViewStyle>;
};

/** Joins or leaves an option's waiting list. Renders nothing where there is none to join. */
export function WaitingListControl({
  state,
  personId,
  replacesChoice = false,
  format,
  onCommand,
  style,
}: WaitingListControlProps) {
  const { t } = useTranslation();
  const { option, canWait, isWaiting, queuePosition } = state;
  const label = formatOptionLabel(option.label, t);
  const command = {
    type: 'setWaiting',
    personId,
    optionId: option.id,
  } as const;

  async function joinWaitingList() {
    const sentences = [
      t('answer.waitingList.grant'),
      option.priceCents &&
        t('answer.waitingList.price', {
          amount: format.formatCents(option.priceCents),
        }),
      replacesChoice && t('answer.waitingList.keepsChoice'),
    ];
    const isConfirmed = await confirm({
      title: t('answer.waitingList.title'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('answer.waitingList.confirm'),
    });
    if (isConfirmed) onCommand({ ...command, isWaiting: true });
  }

  async function leaveWaitingList() {
    const isConfirmed = await confirm({
      title: t('answer.waitingList.leaveTitle'),
      message: t('answer.waitingList.leaveMessage'),
      confirmLabel: t('answer.waitingList.leave'),
      isDestructive: true,
    });
    if (isConfirmed) onCommand({ ...command, isWaiting: false });
  }

  if (canWait) {
    return (
      <Row style={style}>
        <Button
          variant="tinted"
          isSmall
          icon="clock"
          label={t('answer.waitingList.join')}
          aria-label={t('answer.waitingList.joinLabel', { label })}
          onPress={joinWaitingList}
        />
      </Row>
    );
  }
  if (!isWaiting) return null;
  return (
    <Row justify="space-between" gap="none" isWrapping style={style}>
      <Badge
        tone="warning"
        icon="clock"
        label={
          queuePosition === null
            ? t('ledger.attending.waiting')
            : t('answer.waitingList.position', { position: queuePosition })
        }
      />
      <Button
        variant="ghost"
        isSmall
        label={t('answer.waitingList.leave')}
        aria-label={t('answer.waitingList.leaveLabel', { label })}
        onPress={leaveWaitingList}
      />
    </Row>
  );
}
