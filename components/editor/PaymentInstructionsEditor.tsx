import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AcceptedMethodsField } from '@/components/editor/AcceptedMethodsField';
import { PaymentInstructionCard } from '@/components/editor/PaymentInstructionCard';
import { Stack } from '@/components/ui/Stack';
import { type PaymentMethod } from '@/constants/payments';
import { patchItem } from '@/domain/listEdits';
import type { PaymentInstruction } from '@/schemas/paymentInstruction';

type PaymentInstructionsEditorProps = {
  value: PaymentInstruction[];
  onChange: (value: PaymentInstruction[]) => void;
  shouldShowErrors: boolean;
};

export function PaymentInstructionsEditor({
  value,
  onChange,
  shouldShowErrors,
}: PaymentInstructionsEditorProps) {
  const { t } = useTranslation();
  // Retained so that selecting a method again restores its fields.
  const [deselectedInstructions, setDeselectedInstructions] = useState<
    PaymentInstruction[]
  >([]);

  function selectMethods(methods: PaymentMethod[]) {
    const knownInstructions = [...value, ...deselectedInstructions];
    setDeselectedInstructions(
      knownInstructions.filter(({ method }) => !methods.includes(method)),
    );
    onChange(
      methods.map(
        (method) =>
          knownInstructions.find((known) => known.method === method) ?? {
            method,
            destination: null,
            collector: null,
            note: null,
          },
      ),
    );
  }

  return (
    <Stack gap="lg">
      <AcceptedMethodsField
        label={t('settings.howToPay.methods')}
        hint={t('settings.howToPay.explanation')}
        values={value.map(({ method }) => method)}
        onChange={selectMethods}
      />
      {value.map((instruction, index) => (
        <PaymentInstructionCard
          key={instruction.method}
          value={instruction}
          onChange={(fields) => onChange(patchItem(value, index, fields))}
          shouldShowErrors={shouldShowErrors}
        />
      ))}
    </Stack>
  );
}
