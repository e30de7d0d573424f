import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { computePaymentTotals } from '@/domain/payments/totals';
import type { PartyEditor } from '@/hooks/usePartyCommands';
import type { Person } from '@/schemas/party';

type AnswerFooterProps = {
  editor: PartyEditor;
  person: Person;
  errorMessage: string | null;
  isFinishing: boolean;
  onDone: () => void;
};

export function AnswerFooter({
  editor: { party, format },
  person,
  errorMessage,
  isFinishing,
  onDone,
}: AnswerFooterProps) {
  const { t } = useTranslation();
  // A flagged payment belongs to no current answer.
  const payments = party.payments.filter(({ flag }) => flag === null);
  const partyCents = computePaymentTotals(payments, format.now).expectedCents;
  const personCents = computePaymentTotals(
    payments.filter(({ personId }) => personId === person.id),
    format.now,
  ).expectedCents;
  const hasCompanions = party.persons.length > 1;

  return (
    <>
      <ErrorBanner message={errorMessage} />
      <Row gap="md" isWrapping>
        {partyCents > 0 && (
          <Stack
            gap="none"
            aria-live="polite"
            testID="answer-total"
            style={styles.column}
          >
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {hasCompanions
                ? t('answer.personTotal', { name: person.name })
                : t('answer.total')}
            </Text>
            <Text variant="heading" headingLevel={null}>
              {format.formatCents(personCents)}
            </Text>
            {partyCents !== personCents && (
              <Text variant="caption" tone="secondary">
                {t('answer.partyTotal', {
                  amount: format.formatCents(partyCents),
                })}
              </Text>
            )}
          </Stack>
        )}
        <Button
          label={t('common.done')}
          isLoading={isFinishing}
          onPress={onDone}
          style={styles.column}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
