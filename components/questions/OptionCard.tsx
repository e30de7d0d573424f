import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Swatch } from '@/components/dressCode/Swatch';
import { SwatchPicker } from '@/components/questions/SwatchPicker';
import { TermsFields } from '@/components/questions/TermsFields';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { Row } from '@/components/ui/Row';
import type { SortableControls } from '@/components/ui/SortableList';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useValidationMessage } from '@/components/ui/useValidationMessage';
import { radii, sizes, spacing } from '@/constants/theme';
import { describeTerms } from '@/domain/draft/describeTerms';
import { parseOptionDraft, type DraftContext } from '@/domain/draft/parseDraft';
import { isBlankOption } from '@/domain/draft/questionDrafts';
import type { OptionDraft } from '@/schemas/eventDraft';

type OptionCardProps = SortableControls & {
  /** The card holds its own state, because `SortableList` delivers changes one render late. */
  initialOption: OptionDraft;
  onChange: (option: OptionDraft) => void;
  onRemove: (optionId: string) => void;
  context: DraftContext;
  shouldShowErrors: boolean;
};

export function OptionCard({
  initialOption,
  onChange,
  onRemove,
  context,
  shouldShowErrors,
  index,
  dragHandle,
  moveButtons,
}: OptionCardProps) {
  const { t } = useTranslation();
  const translateError = useValidationMessage();
  const [option, setOption] = useState(initialOption);
  const [isExpanded, setIsExpanded] = useState(false);

  const result = parseOptionDraft(option, context);
  const { label: labelError, ...termsErrors } =
    shouldShowErrors && !isBlankOption(option) ? result.errors : {};
  if (!isExpanded && Object.keys(termsErrors).length > 0) setIsExpanded(true);

  const fieldLabel = t('questions.options.label', { number: index + 1 });
  const name = option.label.trim() || fieldLabel;
  const termsSummary = describeTerms(result.value, context, t);

  function updateOption(patch: Partial<OptionDraft>) {
    const updatedOption = { ...option, ...patch };
    setOption(updatedOption);
    onChange(updatedOption);
  }

  return (
    <Card padding="none" gap="none" testID="option-card">
      <Row gap="none" align="flex-start" style={styles.labelRow}>
        <Stack flex={1}>
          <TextField
            label={fieldLabel}
            isLabelHidden
            placeholder={fieldLabel}
            value={option.label}
            onChangeText={(label) => updateOption({ label })}
            error={translateError(labelError)}
            trailing={
              option.swatch && (
                <View style={styles.swatch}>
                  <Swatch swatch={option.swatch} />
                </View>
              )
            }
          />
        </Stack>
        {dragHandle}
      </Row>
      <Row gap="none">
        <PressableScale
          aria-label={`${t('questions.options.detailsOf', { label: name })} ${termsSummary}`.trim()}
          aria-expanded={isExpanded}
          isRow
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="label" tone="primary" style={styles.toggleLabel}>
            {termsSummary || t('questions.options.details')}
          </Text>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={16}
            tone="primary"
          />
        </PressableScale>
        {moveButtons}
        <IconButton
          icon="trash-2"
          tone="neutral"
          label={t('questions.options.remove', { label: name })}
          onPress={() => onRemove(option.id)}
        />
      </Row>
      {isExpanded && (
        <Stack gap="xs" style={styles.details}>
          <TermsFields
            priceLabel={t('questions.terms.price')}
            capacityLabel={t('questions.terms.capacity')}
            takenCount={context.takenCounts[option.id]}
            value={option}
            onChange={updateOption}
            context={context}
            errors={termsErrors}
          />
          <SwatchPicker
            value={option.swatch}
            onChange={(swatch) => updateOption({ swatch })}
          />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  labelRow: { paddingTop: spacing.md, paddingLeft: spacing.md },
  swatch: { paddingRight: spacing.md },
  toggle: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  toggleLabel: { flexShrink: 1 },
  details: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
