import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeDeadline } from '@/components/answer/describeTerms';
import { UnconfirmedBadge } from '@/components/offline/UnconfirmedBadge';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { QuestionState } from '@/domain/party/questionState';
import { joinDetails } from '@/domain/text/joinDetails';
import type { EventFormat } from '@/hooks/useEventFormat';

type QuestionHeadingProps = {
  state: QuestionState;
  format: EventFormat;
  isMissing: boolean;
};

function QuestionBadge({
  question,
  restriction,
  isPending,
  isAnswered,
}: QuestionState) {
  const { t } = useTranslation();
  if (isPending) return <UnconfirmedBadge />;
  if (question.isAdminOnly)
    return <Badge icon="shield" label={t('answer.adminOnly')} />;
  if (restriction) return <Badge icon="lock" label={t('answer.closed')} />;
  if (isAnswered)
    return <Badge tone="success" icon="check" label={t('answer.answered')} />;
  if (question.required)
    return <Badge tone="primary" icon="edit-3" label={t('answer.required')} />;
  return <Badge icon="edit-3" label={t('common.optional')} />;
}

export function QuestionHeading({
  state,
  format,
  isMissing,
}: QuestionHeadingProps) {
  const { t } = useTranslation();
  const { question, restriction } = state;
  const caption = joinDetails([
    restriction === null && t(`answer.kinds.${question.kind}`),
    describeDeadline(state, format, t),
    restriction === null && state.isClosed && t('answer.administratorOverride'),
    restriction === 'deadlinePassed' && t('answer.askAdministrator'),
  ]);

  return (
    <Stack gap="xs">
      <Text variant="heading">{question.prompt}</Text>
      <Row isWrapping>
        <QuestionBadge {...state} />
        <Text variant="caption" tone="secondary" style={styles.caption}>
          {caption}
        </Text>
      </Row>
      {isMissing && (
        <Text variant="label" tone="danger">
          {t('answer.requiredError')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
