import { create } from 'zustand';
import { type StatusTone } from '@/components/ui/Banner';

export type Toast = { message: string; tone: StatusTone };

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

export function showToast(message: string, tone: StatusTone = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
