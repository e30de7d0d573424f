import { type ReactNode } from 'react';
import { ChoiceIndicator } from '@/components/ui/ChoiceIndicator';
import { PressableScale } from '@/components/ui/PressableScale';
import { RowContent, rowStyles } from '@/components/ui/RowContent';

type ChoiceRowProps = {
  kind: 'radio' | 'checkbox';
  label: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  isFlush?: boolean;
  testID?: string;
};

export function ChoiceRow({
  kind,
  label,
  detail,
  leading,
  trailing,
  isSelected,
  isDisabled,
  isFlush,
  ...pressableProps
}: ChoiceRowProps) {
  return (
    <PressableScale
      {...pressableProps}
      role={kind}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      isRow
      style={[rowStyles.row, isFlush && rowStyles.flush]}
    >
      <ChoiceIndicator
        kind={kind}
        isSelected={isSelected}
        isDisabled={isDisabled}
      />
      {leading}
      <RowContent
        title={label}
        subtitle={detail}
        trailing={trailing}
        tone={isDisabled && !isSelected ? 'secondary' : 'default'}
      />
    </PressableScale>
  );
}
