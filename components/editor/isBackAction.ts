import type { NavigationAction } from '@react-navigation/native';

/** The header's and Android's back buttons dispatch `GO_BACK`; the iOS edge swipe dispatches `POP`. */
export function isBackAction({ type }: NavigationAction): boolean {
  return type === 'GO_BACK' || type === 'POP';
}
