import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Dish } from '@/schemas/event';

type DishListProps = { dishes: Dish[] };

const COLLAPSED_DISH_COUNT = 6;

export function DishList({ dishes }: DishListProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  // The toggle is as tall as a dish, so hiding only one would save nothing.
  const isCollapsible = dishes.length > COLLAPSED_DISH_COUNT + 1;
  const visibleDishes =
    isCollapsible && !isExpanded
      ? dishes.slice(0, COLLAPSED_DISH_COUNT)
      : dishes;

  return (
    <Card gap="sm" padding="xl">
      {visibleDishes.map(({ id, name, description }, index) => (
        <Stack key={id} gap="xxs">
          {index > 0 && (
            <View
              style={[styles.separator, { backgroundColor: tones.coral.solid }]}
            />
          )}
          <Text weight="semibold" align="center">
            {name}
          </Text>
          {description !== null && (
            <Text variant="caption" tone="secondary" align="center">
              {description}
            </Text>
          )}
        </Stack>
      ))}
      {isCollapsible && (
        <Button
          variant="ghost"
          isSmall
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={
            isExpanded
              ? t('menu.dishes.showFewer')
              : t('menu.dishes.showAll', { count: dishes.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  separator: {
    width: 5,
    height: 5,
    alignSelf: 'center',
    marginBottom: spacing.sm,
    transform: [{ rotate: '45deg' }],
  },
});
