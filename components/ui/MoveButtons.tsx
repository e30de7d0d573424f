import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';

type MoveButtonsProps = {
  label: string;
  index: number;
  onMove: (fromIndex: number, toIndex: number) => void;
};

/** A context instead of a prop, so that appending an item does not render every row again. */
export const ItemCountContext = createContext(0);

export function MoveButtons({ label, index, onMove }: MoveButtonsProps) {
  const { t } = useTranslation();
  const isLast = index === useContext(ItemCountContext) - 1;

  return useMemo(
    () => (
      <Row gap="none">
        <IconButton
          icon="arrow-up"
          tone="neutral"
          label={t('common.moveUp', { label })}
          isDisabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          tone="neutral"
          label={t('common.moveDown', { label })}
          isDisabled={isLast}
          onPress={() => onMove(index, index + 1)}
        />
      </Row>
    ),
    [label, index, isLast, onMove, t],
  );
}
