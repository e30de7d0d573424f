import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { moveItemUp, removeItem } from '@/domain/listEdits';

type ListItemHeaderProps<Item> = {
  label: string;
  items: Item[];
  index: number;
  onChange: (items: Item[]) => void;
};

/** The label of one editable item, with its move and remove buttons. */
export function ListItemHeader<Item>({
  label,
  items,
  index,
  onChange,
}: ListItemHeaderProps<Item>) {
  const { t } = useTranslation();

  return (
    <Row gap="none">
      <Stack flex={1}>
        <Text weight="semibold">{label}</Text>
      </Stack>
      <IconButton
        icon="arrow-up"
        tone="neutral"
        label={t('common.moveUp', { label })}
        isDisabled={index === 0}
        onPress={() => onChange(moveItemUp(items, index))}
      />
      <IconButton
        icon="arrow-down"
        tone="neutral"
        label={t('common.moveDown', { label })}
        isDisabled={index === items.length - 1}
        onPress={() => onChange(moveItemUp(items, index + 1))}
      />
      <IconButton
        icon="trash-2"
        tone="neutral"
        label={t('settings.removeItem', { label })}
        onPress={() => onChange(removeItem(items, index))}
      />
    </Row>
  );
}
