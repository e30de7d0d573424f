import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

type DeclareButtonProps = {
  /** The formatted sum of the selected payments. */
  amount: string;
  isDisabled: boolean;
  /** Returns whether the declaration was enqueued. */
  onPress: () => boolean;
};

/** Shows the new status itself, because its sheet can cover every payment row. */
export function DeclareButton({
  amount,
  isDisabled,
  onPress,
}: DeclareButtonProps) {
  const { t } = useTranslation();
  const [declaredAmount, setDeclaredAmount] = useState<string | null>(null);
  const isDeclared = declaredAmount !== null;

  function handlePress() {
    if (!isDeclared && onPress()) setDeclaredAmount(amount);
  }

  return (
    <Button
      label={
        isDeclared
          ? `${t('ledger.statuses.declared')} ${declaredAmount}`
          : t('payments.mark.submit', { amount })
      }
      icon="check"
      variant={isDeclared ? 'tinted' : 'primary'}
      isDisabled={isDisabled && !isDeclared}
      onPress={handlePress}
    />
  );
}
