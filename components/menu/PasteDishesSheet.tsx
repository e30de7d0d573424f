import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/limits';
import { parseDishList, type ParsedDish } from '@/domain/menu/parseDishList';

type PasteDishesSheetProps = {
  isOpen: boolean;
  existingDishCount: number;
  onAdd: (dishes: ParsedDish[]) => void;
  onClose: () => void;
};

export function PasteDishesSheet({
  isOpen,
  existingDishCount,
  onAdd,
  onClose,
}: PasteDishesSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const dishes = parseDishList(text);
  const limit = LIMITS.dishesPerEvent;
  const isOverLimit = existingDishCount + dishes.length > limit;

  function addDishes() {
    onAdd(dishes);
    setText('');
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('menu.paste.title')}>
      <TextField
        multiline
        numberOfLines={6}
        label={t('menu.paste.label')}
        placeholder={t('menu.paste.placeholder')}
        hint={t('menu.paste.hint')}
        error={isOverLimit ? t('menu.paste.tooMany', { limit }) : undefined}
        value={text}
        onChangeText={setText}
      />
      <Button
        label={t('menu.paste.add', { count: dishes.length })}
        isDisabled={dishes.length === 0 || isOverLimit}
        onPress={addDishes}
      />
    </Sheet>
  );
}
