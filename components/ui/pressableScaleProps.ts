import type { ViewProps } from 'react-native';

export type PressableScaleProps = ViewProps & {
  onPress: () => void;
  isDisabled?: boolean;
  /** A full-width row only dims while it is pressed; other controls also shrink. */
  isRow?: boolean;
};
