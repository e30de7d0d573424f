import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';

type SearchFieldProps = {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();

  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="x"
            label={t('common.clearSearch')}
            tone="neutral"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
