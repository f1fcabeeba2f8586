import { isCancel } from 'axios';
import { create } from 'zustand';
import { getErrorMessage } from '../api/errorMessages';

export type ToastKind = 'success' | 'error' | 'info';

type Toast = { message: string; kind: ToastKind; caption?: string };

type ActiveToastState = { toast: Toast | null };

export const useActiveToastStore = create<ActiveToastState>(() => ({
  toast: null,
}));

export function showToast(
  message: string,
  kind: ToastKind = 'success',
  caption?: string,
): void {
  useActiveToastStore.setState({ toast: { message, kind, caption } });
}

export function showErrorToast(error: unknown): void {
  if (!isCancel(error)) {
    showToast(getErrorMessage(error), 'error');
  }
}

export function hideToast(): void {
  useActiveToastStore.setState({ toast: null });
}

export function hideToastWithMessage(message: string): void {
  if (useActiveToastStore.getState().toast?.message === message) {
    hideToast();
  }
}
