import { View, type FlexStyle, type ViewProps } from 'react-native';
import { memoizeStyle } from '@/components/ui/memoizeStyle';
import { spacing, type Spacing } from '@/constants/theme';

export type StackProps = ViewProps & {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
};

const getLayoutStyle = memoizeStyle(
  (
    gap: Spacing,
    alignItems: StackProps['align'],
    justifyContent: StackProps['justify'],
    flex: StackProps['flex'],
  ) => ({
    rowGap: spacing[gap],
    columnGap: spacing[gap],
    alignItems,
    justifyContent,
    flex,
  }),
);

export function Stack({
  gap = 'md',
  align,
  justify,
  flex,
  style,
  ...viewProps
}: StackProps) {
  return (
    <View
      {...viewProps}
      style={[getLayoutStyle(gap, align, justify, flex), style]}
    />
  );
}
