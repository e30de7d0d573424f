import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { ItemCountContext, MoveButtons } from '@/components/ui/MoveButtons';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { moveItem, removeItem } from '@/domain/listEdits';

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
      <ItemCountContext value={items.length}>
        <MoveButtons
          label={label}
          index={index}
          onMove={(fromIndex, toIndex) =>
            onChange(moveItem(items, fromIndex, toIndex))
          }
        />
      </ItemCountContext>
      <IconButton
        icon="trash-2"
        tone="neutral"
        label={t('settings.removeItem', { label })}
        onPress={() => onChange(removeItem(items, index))}
      />
    </Row>
  );
}
