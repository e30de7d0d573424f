import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type Spacing } from '@/constants/theme';

export type StackProps = ViewProps & {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
};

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
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify, flex },
        style,
      ]}
    />
  );
}
