import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { rowStyles } from '@/components/ui/RowContent';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCopyText } from '@/components/ui/useCopyText';

type CopyRowProps = {
  label: string;
  value: string;
  /** The clipboard text, when it differs from the displayed `value`. */
  copyValue?: string;
  isFlush?: boolean;
};

export function CopyRow({
  label,
  value,
  copyValue = value,
  isFlush,
}: CopyRowProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <View style={[rowStyles.row, isFlush && rowStyles.flush]}>
      <Stack gap="none" flex={1}>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text weight="semibold" selectable>
          {value}
        </Text>
      </Stack>
      <IconButton
        icon="copy"
        label={t('common.copyField', { label })}
        isTinted
        onPress={() => void copyText(copyValue)}
      />
    </View>
  );
}
