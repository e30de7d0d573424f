import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { QuestionFields } from '@/domain/draft/questionDrafts';
import { buildSeatingQuestion } from '@/domain/draft/suggestions';
import { seatingFormSchema } from '@/schemas/eventDraft';

type SeatingSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  onAdd: (question: QuestionFields) => void;
};

function SeatingForm({ onAdd }: Pick<SeatingSheetProps, 'onAdd'>) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(seatingFormSchema),
    defaultValues: { tableCount: '6', tableSize: '8' },
  });
  const submitForm = handleSubmit(({ tableCount, tableSize }) =>
    onAdd(buildSeatingQuestion(Number(tableCount), Number(tableSize), t)),
  );

  return (
    <>
      <Text tone="secondary">{t('questions.seating.intro')}</Text>
      <FormTextField
        control={control}
        name="tableCount"
        label={t('questions.seating.count')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="tableSize"
        label={t('questions.seating.size')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Button
        label={t('questions.seating.add')}
        onPress={() => void submitForm()}
      />
    </>
  );
}

export function SeatingSheet({ isOpen, onClose, onAdd }: SeatingSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('questions.suggestions.seating')}
    >
      <SeatingForm onAdd={onAdd} />
    </Sheet>
  );
}
