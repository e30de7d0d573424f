import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Swatch } from '@/components/dressCode/Swatch';
import { GroupError } from '@/components/editor/GroupError';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconChip } from '@/components/ui/IconChip';
import { PressableScale } from '@/components/ui/PressableScale';
import { Row } from '@/components/ui/Row';
import type { SortableControls } from '@/components/ui/SortableList';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { formatDeadline } from '@/domain/dates';
import { describeTerms } from '@/domain/draft/describeTerms';
import {
  hasErrors,
  parseQuestionDraft,
  type DraftContext,
} from '@/domain/draft/parseDraft';
import { joinDetails } from '@/domain/text/joinDetails';
import { useEventFormat } from '@/hooks/useEventFormat';
import type { QuestionDraft } from '@/schemas/eventDraft';
import type { Option } from '@/schemas/question';

type QuestionCardProps = SortableControls & {
  question: QuestionDraft;
  title: string;
  context: DraftContext;
  shouldShowErrors: boolean;
  onOpen: (questionId: string) => void;
};

const KIND_CHIPS = {
  single: { icon: 'check-circle', tone: 'primary' },
  multiple: { icon: 'check-square', tone: 'teal' },
  text: { icon: 'edit-3', tone: 'coral' },
} as const;

const MAX_PREVIEW_COUNT = 5;

function OptionsPreview({
  options,
  context,
}: {
  options: Option[];
  context: DraftContext;
}) {
  const { t } = useTranslation();
  const rows = options
    .slice(0, MAX_PREVIEW_COUNT)
    .map((option) => ({ ...option, terms: describeTerms(option, context, t) }));
  const hiddenCount = options.length - rows.length;
  const hasDetails = rows.some(
    ({ terms, swatch }) => terms !== '' || swatch !== null,
  );

  return (
    <Stack gap="xxs">
      {hasDetails ? (
        rows.map(({ id, label, swatch, terms }) => (
          <Row key={id} gap="xs">
            {swatch && <Swatch swatch={swatch} size={14} />}
            <Text variant="caption" tone="secondary" style={styles.optionText}>
              {joinDetails([label, terms])}
            </Text>
          </Row>
        ))
      ) : (
        <Text variant="caption" tone="secondary">
          {rows.map(({ label }) => label).join(' · ')}
        </Text>
      )}
      {hiddenCount > 0 && (
        <Text variant="caption" tone="secondary">
          {t('questions.list.moreOptions', { count: hiddenCount })}
        </Text>
      )}
    </Stack>
  );
}

export function QuestionCard({
  question,
  title,
  context,
  shouldShowErrors,
  onOpen,
  dragHandle,
  moveButtons,
}: QuestionCardProps) {
  const { t } = useTranslation();
  const { dateOptions } = useEventFormat(context);
  const result = useMemo(
    () => parseQuestionDraft(question, context),
    [question, context],
  );
  const { kind, required, isAdminOnly, deadline, options } = result.value;

  return (
    <Card padding="none" gap="none" testID="question-card">
      <PressableScale
        isRow
        onPress={() => onOpen(question.id)}
        style={styles.summary}
      >
        <Row gap="md">
          <IconChip {...KIND_CHIPS[kind]} size={36} />
          <Stack gap="xxs" flex={1}>
            <Text weight="semibold">{title}</Text>
            {options.length > 0 && (
              <OptionsPreview options={options} context={context} />
            )}
          </Stack>
          <Icon name="chevron-right" size={18} tone="secondary" />
        </Row>
        {shouldShowErrors && hasErrors(result) && (
          <GroupError message={t('questions.list.invalid')} />
        )}
      </PressableScale>
      <Divider />
      <Row gap="none">
        <Row gap="xs" flex={1} isWrapping style={styles.badges}>
          <Badge label={t(`questions.kinds.${kind}`)} />
          {required && (
            <Badge tone="primary" label={t('questions.editor.required')} />
          )}
          {isAdminOnly && (
            <Badge
              tone="info"
              icon="shield"
              label={t('questions.editor.adminOnly')}
            />
          )}
          {deadline !== null && (
            <Badge
              tone="warning"
              icon="clock"
              label={t('questions.list.deadline', {
                deadline: formatDeadline(deadline, dateOptions),
              })}
            />
          )}
        </Row>
        {moveButtons}
        {dragHandle}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.md, borderRadius: radii.card },
  optionText: { flexShrink: 1 },
  badges: { paddingLeft: spacing.md, paddingVertical: spacing.sm },
});
