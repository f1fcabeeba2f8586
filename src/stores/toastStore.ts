import { isCancel } from 'axios';
import { create } from 'zustand';
import { getErrorMessage } from '../api/errorMessages';

export type ToastKind = 'success' | 'error' | 'info';

type ActiveToastState = { toast: { message: string; kind: ToastKind } | null };

export const useActiveToastStore = create<ActiveToastState>(() => ({
  toast: null,
}));

export function showToast(message: string, kind: ToastKind = 'success'): void {
  useActiveToastStore.setState({ toast: { message, kind } });
}

export function showErrorToast(error: unknown): void {
  if (!isCancel(error)) {
    showToast(getErrorMessage(error), 'error');
  }
}

export function hideToast(): void {
  useActiveToastStore.setState({ toast: null });
}
