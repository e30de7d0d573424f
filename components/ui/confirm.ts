import { Keyboard } from 'react-native';
import { create } from 'zustand';

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type ConfirmRequest = {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
};

export const useConfirmStore = create<{ request: ConfirmRequest | null }>(
  () => ({ request: null }),
);

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: null });
}

/** Resolves to true only if the user confirms. A newer call cancels a pending one. */
export function confirm(options: ConfirmOptions): Promise<boolean> {
  resolveConfirmation(false);
  Keyboard.dismiss();
  return new Promise((resolve) =>
    useConfirmStore.setState({ request: { options, resolve } }),
  );
}
