import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import type { InvitationState } from '@/domain/invitation';
import type { CallableInput } from '@/schemas/callables';

export type Reply = CallableInput<'joinEvent'>['attending'];

type ReplyButtonsProps = {
  state: Exclude<InvitationState, 'cancelled' | 'joiningClosed'>;
  pendingReply: Reply | null;
  onReply: (reply: Reply) => void;
};

/** Each button both answers and joins, so that joining takes one tap. */
export function ReplyButtons({
  state,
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

  return (
    <>
      {state === 'full' ? (
        <Button {...getButtonProps('waiting')} icon="clock" />
      ) : (
        <Button {...getButtonProps('yes')} icon="check" />
      )}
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
