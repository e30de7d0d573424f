import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { Currency } from '@/constants/currencies';
import { spacing } from '@/constants/theme';
import { getCurrencyDecimals } from '@/domain/money';

type AmountFieldProps = Omit<TextFieldProps, 'inputMode' | 'trailing'> & {
  currency: Currency;
  /** As typed: parse it with `parseAmount`. */
  value: string;
};

export function AmountField({ currency, ...fieldProps }: AmountFieldProps) {
  return (
    <TextField
      autoComplete="off"
      autoCorrect={false}
      {...fieldProps}
      inputMode={getCurrencyDecimals(currency) > 0 ? 'decimal' : 'numeric'}
      trailing={
        <Text variant="label" tone="secondary" style={styles.currency}>
          {currency}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  currency: { paddingRight: spacing.md },
});
