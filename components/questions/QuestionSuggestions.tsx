import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SeatingSheet } from '@/components/questions/SeatingSheet';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconChip } from '@/components/ui/IconChip';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { QuestionFields } from '@/domain/draft/questionDrafts';
import {
  buildDishQuestion,
  buildSuggestedQuestion,
  listUnusedSuggestions,
} from '@/domain/draft/suggestions';
import type { EventDraft } from '@/schemas/eventDraft';

type QuestionSuggestionsProps = {
  draft: EventDraft;
  onAdd: (question: QuestionFields) => void;
};

function SuggestionChip({
  name,
  onPress,
}: {
  name: string;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Chip
      icon="plus"
      label={name}
      aria-label={t('questions.suggestions.add', { name })}
      onPress={onPress}
    />
  );
}

export function QuestionSuggestions({
  draft,
  onAdd,
}: QuestionSuggestionsProps) {
  const { t } = useTranslation();
  const [isSeatingOpen, setIsSeatingOpen] = useState(false);
  const dishQuestion = buildDishQuestion(draft, t);
  const hasSeating = draft.questions.some(({ isAdminOnly }) => isAdminOnly);

  function addSeating(question: QuestionFields) {
    setIsSeatingOpen(false);
    onAdd(question);
  }

  return (
    <Stack gap="sm">
      <Text variant="label" tone="secondary">
        {t('questions.suggestions.title')}
      </Text>
      {dishQuestion && (
        <Card tone="yellow" padding="md" onPress={() => onAdd(dishQuestion)}>
          <Row gap="md">
            <IconChip icon="plus" tone="yellow" size={36} isOnTint />
            <Stack gap="xxs" flex={1}>
              <Text weight="semibold">{t('questions.suggestions.dishes')}</Text>
              <Text variant="caption" tone="secondary" numberOfLines={2}>
                {dishQuestion.options?.map(({ label }) => label).join(' · ')}
              </Text>
            </Stack>
          </Row>
        </Card>
      )}
      <Row isWrapping>
        {listUnusedSuggestions(draft, t).map((key) => (
          <SuggestionChip
            key={key}
            name={t(`templates.questions.${key}.name`)}
            onPress={() => onAdd(buildSuggestedQuestion(key, t))}
          />
        ))}
        {!hasSeating && (
          <SuggestionChip
            name={t('questions.suggestions.seating')}
            onPress={() => setIsSeatingOpen(true)}
          />
        )}
      </Row>
      <SeatingSheet
        isOpen={isSeatingOpen}
        onClose={() => setIsSeatingOpen(false)}
        onAdd={addSeating}
      />
    </Stack>
  );
}
