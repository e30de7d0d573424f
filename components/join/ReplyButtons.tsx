import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import type { InvitationState } from '@/domain/invitation/invitation';
import type { CallableInput } from '@/schemas/callables';

export type Reply = CallableInput<'joinEvent'>['attending'];

type ReplyButtonsProps = {
  state: Exclude<InvitationState, 'cancelled' | 'joiningClosed'>;
  /** The formatted price of going. It is on the button, since the preview's may be scrolled out of view. */
  price: string | null;
  pendingReply: Reply | null;
  onReply: (reply: Reply) => void;
};

/** Each button both answers and joins, so that joining takes one tap. */
export function ReplyButtons({
  state,
  price,
  pendingReply,
  onReply,
}: ReplyButtonsProps) {
  const { t } = useTranslation();

  function getButtonProps(reply: Reply) {
    return {
      label: t(`join.replies.${reply}`),
      isLoading: pendingReply === reply,
      isDisabled: pendingReply !== null && pendingReply !== reply,
      onPress: () => onReply(reply),
    };
  }

  if (state === 'repliesClosed' || state === 'over')
    return <Button {...getButtonProps('unknown')} label={t('join.follow')} />;

  const mainReply = state === 'full' ? 'waiting' : 'yes';
  const label = t(`join.replies.${mainReply}`);
  return (
    <>
      <Button
        {...getButtonProps(mainReply)}
        label={price === null ? label : t('join.pricedReply', { label, price })}
        icon={state === 'full' ? 'clock' : 'check'}
      />
      <Row align="stretch">
        {(['unknown', 'no'] as const).map((reply) => (
          <Button
            key={reply}
            {...getButtonProps(reply)}
            variant="secondary"
            isSmall
            style={styles.half}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
