import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

type FocusedUpdatesProps = { children: ReactNode };

const RetainedChildren = memo(
  function RetainedChildren({
    children,
  }: FocusedUpdatesProps & { isFocused: boolean }) {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.isFocused,
);

/** Keeps a hidden tab's last props, so that a live change renders only the visible tab. */
export function FocusedUpdates({ children }: FocusedUpdatesProps) {
  return (
    <RetainedChildren isFocused={useIsFocused()}>{children}</RetainedChildren>
  );
}
