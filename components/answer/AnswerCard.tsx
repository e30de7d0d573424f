import { dequal } from 'dequal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeDeadline } from '@/components/answer/describeTerms';
import {
  OptionList,
  type OptionListProps,
} from '@/components/answer/OptionList';
import { TextAnswer } from '@/components/answer/TextAnswer';
import { UnconfirmedBadge } from '@/components/offline/UnconfirmedBadge';
import { Badge } from '@/components/ui/Badge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { QuestionState } from '@/domain/party/questionState';
import { joinDetails } from '@/domain/text/joinDetails';

type AnswerCardProps = OptionListProps & {
  isMissing: boolean;
  draft: string | undefined;
  onChangeDraft: (questionId: string, text: string) => void;
  onSaveDrafts: () => void;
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

/** Renders again only when its own state changes, whatever happens to the rest of the party. */
export const AnswerCard = memo(function AnswerCard({
  isMissing,
  draft,
  onChangeDraft,
  onSaveDrafts,
  ...listProps
}: AnswerCardProps) {
  const { t } = useTranslation();
  const { state, format } = listProps;
  const { question, restriction } = state;
  const caption = joinDetails([
    restriction === null && t(`answer.kinds.${question.kind}`),
    describeDeadline(state, format, t),
    restriction === null && state.isClosed && t('answer.administratorOverride'),
    restriction === 'deadlinePassed' && t('answer.askAdministrator'),
  ]);

  function renderAnswer() {
    if (restriction === 'adminOnlyQuestion') {
      return (
        <ListGroup>
          <ListRow
            icon="bookmark"
            title={state.answerText || t('answer.notAssigned')}
          />
        </ListGroup>
      );
    }
    if (question.kind !== 'text') return <OptionList {...listProps} />;
    return (
      <TextAnswer
        state={state}
        draft={draft}
        onChangeText={(text) => onChangeDraft(question.id, text)}
        onBlur={onSaveDrafts}
      />
    );
  }

  return (
    <Stack gap="sm" testID={`question-${question.id}`} style={styles.card}>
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
      {renderAnswer()}
    </Stack>
  );
}, dequal);

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xl },
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
