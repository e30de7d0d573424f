import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { TemplateKey } from '@/constants/templateKeys';
import type { EventStart } from '@/domain/dressCode/startTime';
import {
  applySuggestion,
  canApplySuggestion,
  describeSuggestion,
  isSuggestionApplied,
  suggestDressCodes,
} from '@/domain/dressCode/suggestions';
import type { DressCodeFields } from '@/schemas/dressCode';

type SuggestionChipsProps = {
  value: DressCodeFields;
  onChange: (value: DressCodeFields) => void;
  templateKey: TemplateKey;
  start: EventStart;
};

export function SuggestionChips({
  value,
  onChange,
  templateKey,
  start,
}: SuggestionChipsProps) {
  const { t } = useTranslation();

  return (
    <Stack gap="sm">
      <Row gap="xs">
        <Icon name="zap" size={16} tone="primary" />
        <Text variant="label" style={styles.title}>
          {t('dressCode.editor.suggestions')}
        </Text>
      </Row>
      <Row isWrapping>
        {suggestDressCodes(templateKey, start, t).map((suggestion) => {
          const summary = describeSuggestion(suggestion, t);
          const isApplied = isSuggestionApplied(value, suggestion);
          return (
            <Chip
              key={summary}
              role="button"
              label={summary}
              aria-label={t('dressCode.editor.applySuggestion', { summary })}
              icon={isApplied ? 'check' : undefined}
              isSelected={isApplied}
              isDisabled={!canApplySuggestion(value, suggestion)}
              onPress={() => onChange(applySuggestion(value, suggestion))}
            />
          );
        })}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
