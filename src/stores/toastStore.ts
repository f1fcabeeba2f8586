import { create } from 'zustand';

export type ToastKind = 'success' | 'error' | 'info';

type ToastState = { toast: { message: string; kind: ToastKind } | null };

export const useToastStore = create<ToastState>(() => ({ toast: null }));

export function showToast(message: string, kind: ToastKind = 'success'): void {
  useToastStore.setState({ toast: { message, kind } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
