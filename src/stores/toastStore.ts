import { isCancel } from 'axios';
import { create } from 'zustand';
import { getErrorMessage } from '../api/errorMessages';

export type ToastKind = 'success' | 'error' | 'info';

type Toast = { message: string; kind: ToastKind; caption?: string };

type ActiveToastState = { toast: Toast | null; queuedToasts: Toast[] };

export const useActiveToastStore = create<ActiveToastState>(() => ({
  toast: null,
  queuedToasts: [],
}));

export function showToast(
  message: string,
  kind: ToastKind = 'success',
  caption?: string,
): void {
  useActiveToastStore.setState({ toast: { message, kind, caption } });
}

/** For the result of background work, which must not replace an error that is being read. */
export function enqueueToast(toast: Toast): void {
  useActiveToastStore.setState(state =>
    state.toast?.kind === 'error'
      ? { queuedToasts: [...state.queuedToasts, toast] }
      : { toast },
  );
}

export function showErrorToast(error: unknown): void {
  if (!isCancel(error)) {
    showToast(getErrorMessage(error), 'error');
  }
}

/** The next queued toast, if any, replaces it. */
export function hideToast(): void {
  useActiveToastStore.setState(({ queuedToasts }) => ({
    toast: queuedToasts[0] ?? null,
    queuedToasts: queuedToasts.slice(1),
  }));
}

export function hideToastWithMessage(message: string): void {
  if (useActiveToastStore.getState().toast?.message === message) {
    hideToast();
  }
}

export function clearToasts(): void {
  useActiveToastStore.setState({ toast: null, queuedToasts: [] });
}
