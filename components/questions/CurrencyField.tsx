import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { CURRENCIES, type Currency } from '@/constants/currencies';

type CurrencyFieldProps = {
  value: Currency;
  onChange: (currency: Currency) => void;
  isLocked: boolean;
};

const CURRENCY_OPTIONS = CURRENCIES.map((currency) => ({
  value: currency,
  label: currency,
}));

export function CurrencyField({
  value,
  onChange,
  isLocked,
}: CurrencyFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('questions.currency.label');

  function selectCurrency(currency: Currency) {
    setIsOpen(false);
    onChange(currency);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={isLocked ? 'lock' : 'dollar-sign'}
          tone={isLocked ? 'neutral' : 'teal'}
          title={label}
          subtitle={isLocked ? t('questions.currency.locked') : undefined}
          trailing={value}
          onPress={isLocked ? undefined : () => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <Text tone="secondary">{t('questions.currency.hint')}</Text>
        <ChipGroup
          label={label}
          isLabelHidden
          options={CURRENCY_OPTIONS}
          value={value}
          onChange={selectCurrency}
        />
      </Sheet>
    </>
  );
}
