import { dequal } from 'dequal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  OptionList,
  type OptionListProps,
} from '@/components/answer/OptionList';
import { QuestionHeading } from '@/components/answer/QuestionHeading';
import { TextAnswer } from '@/components/answer/TextAnswer';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { spacing } from '@/constants/theme';

type AnswerCardProps = OptionListProps & {
  isMissing: boolean;
  draft: string | undefined;
  onChangeDraft: (questionId: string, text: string) => void;
  onSaveDrafts: () => void;
};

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
      <QuestionHeading state={state} format={format} isMissing={isMissing} />
      {renderAnswer()}
    </Stack>
  );
}, dequal);

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xl },
});
