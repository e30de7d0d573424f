import { create } from 'zustand';
import { type StatusTone } from '@/components/ui/Banner';

export type Toast = { message: string; tone: StatusTone; onPress?: () => void };

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

/** Without `onPress`, presses pass through the toast. */
export function showToast(
  message: string,
  tone: StatusTone = 'success',
  onPress?: () => void,
): void {
  useToastStore.setState({ toast: { message, tone, onPress } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
