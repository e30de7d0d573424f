import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OptionFill } from '@/components/panel/OptionFill';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import {
  listGoingAttendees,
  listUnansweredAttendees,
} from '@/domain/panel/responses';
import type { Party } from '@/schemas/party';
import type { Question } from '@/schemas/question';

type QuestionSummaryCardProps = {
  question: Question;
  parties: Party[];
  onPress: () => void;
};

const MAX_OPTION_COUNT = 8;
const KIND_ICONS = {
  single: 'check-circle',
  multiple: 'check-square',
  text: 'message-square',
} as const;

export function QuestionSummaryCard({
  question,
  parties,
  onPress,
}: QuestionSummaryCardProps) {
  const { t } = useTranslation();
  const { prompt, kind, options } = question;
  const goingCount = listGoingAttendees(parties).length;
  const count = goingCount - listUnansweredAttendees(parties, question).length;

  return (
    <ListGroup>
      <ListRow
        icon={KIND_ICONS[kind]}
        title={prompt}
        subtitle={t('panel.summary.answered', { count, goingCount })}
        onPress={onPress}
      />
      {options.length > 0 && (
        <Stack gap="lg" style={styles.options}>
          {options.slice(0, MAX_OPTION_COUNT).map((option) => (
            <OptionFill key={option.id} option={option} parties={parties} />
          ))}
          {options.length > MAX_OPTION_COUNT && (
            <Text variant="caption" tone="secondary">
              {t('panel.summary.moreOptions', {
                count: options.length - MAX_OPTION_COUNT,
              })}
            </Text>
          )}
        </Stack>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  options: { padding: spacing.lg },
});
