import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItemHeader } from '@/components/forms/ListItemHeader';
import { useSchemaErrors } from '@/components/forms/useSchemaErrors';
import { PasteDishesSheet } from '@/components/menu/PasteDishesSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/limits';
import { patchItem } from '@/domain/listEdits';
import type { ParsedDish } from '@/domain/menu/parseDishList';
import { createId } from '@/lib/createId';
import { menuSchema, type Dish } from '@/schemas/event';

type DishesEditorProps = {
  dishes: Dish[];
  onChange: (dishes: Dish[]) => void;
  shouldShowErrors: boolean;
};

function createBlankDish(): Dish {
  return { id: createId(), name: '', description: null };
}

/** Ends with a blank row that joins `dishes`, under the same key, on its first keystroke. */
export function DishesEditor({
  dishes,
  onChange,
  shouldShowErrors,
}: DishesEditorProps) {
  const { t } = useTranslation();
  const [blankDish, setBlankDish] = useState(createBlankDish);
  const [isPasteOpen, setIsPasteOpen] = useState(false);
  const getError = useSchemaErrors(
    menuSchema.shape.dishes,
    dishes,
    shouldShowErrors,
  );
  const rows =
    dishes.length < LIMITS.dishesPerEvent ? [...dishes, blankDish] : dishes;

  function updateDish(index: number, fields: Partial<Dish>) {
    if (index < dishes.length) {
      onChange(patchItem(dishes, index, fields));
      return;
    }
    onChange([...dishes, { ...blankDish, ...fields }]);
    setBlankDish(createBlankDish());
  }

  function appendDishes(parsedDishes: ParsedDish[]) {
    onChange([
      ...dishes,
      ...parsedDishes.map((dish) => ({ ...dish, id: createId() })),
    ]);
  }

  return (
    <Stack>
      {rows.map((dish, index) => {
        const isBlank = dish === blankDish;
        const label = t('menu.dishes.name', { number: index + 1 });
        return (
          <Card key={dish.id} padding="md" gap="sm">
            {isBlank ? (
              <Text weight="semibold" tone="primary">
                {t(
                  index === 0
                    ? 'menu.dishes.addFirst'
                    : 'menu.dishes.addAnother',
                )}
              </Text>
            ) : (
              <ListItemHeader
                label={label}
                items={dishes}
                index={index}
                onChange={onChange}
              />
            )}
            <TextField
              label={label}
              isLabelHidden
              placeholder={t('menu.dishes.namePlaceholder')}
              value={dish.name}
              onChangeText={(name) => updateDish(index, { name })}
              error={getError(`${index}.name`)}
            />
            {!isBlank && (
              <TextField
                label={t('menu.dishes.description', { number: index + 1 })}
                isLabelHidden
                placeholder={t('menu.dishes.descriptionPlaceholder')}
                value={dish.description ?? ''}
                onChangeText={(text) =>
                  updateDish(index, { description: text || null })
                }
                error={getError(`${index}.description`)}
              />
            )}
          </Card>
        );
      })}
      <Button
        variant="tinted"
        icon="clipboard"
        label={t('menu.paste.title')}
        onPress={() => setIsPasteOpen(true)}
      />
      <PasteDishesSheet
        isOpen={isPasteOpen}
        existingDishCount={dishes.length}
        onAdd={appendDishes}
        onClose={() => setIsPasteOpen(false)}
      />
    </Stack>
  );
}
