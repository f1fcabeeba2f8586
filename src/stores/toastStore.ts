import { isCancel } from 'axios';
import { create } from 'zustand';
import { getErrorMessage } from '../api/errorMessages';

export type ToastKind = 'success' | 'error' | 'info';

type Toast = {
  message: string;
  kind: ToastKind;
  caption?: string;
  /** Set by `enqueueToast`. */
  isBackground?: boolean;
};

type ActiveToastState = { toast: Toast | null; queuedToasts: Toast[] };

export const useActiveToastStore = create<ActiveToastState>(() => ({
  toast: null,
  queuedToasts: [],
}));

export function showToast(message: string, kind: ToastKind = 'success'): void {
  useActiveToastStore.setState({ toast: { message, kind } });
}

/**
 * For background work. While an earlier background error is active, the toast waits
 * in `queuedToasts`, or is dropped if it repeats an active or queued one.
 */
export function enqueueToast(
  message: string,
  kind: ToastKind,
  caption?: string,
): void {
  const toast = { message, kind, caption, isBackground: true };
  const { toast: activeToast, queuedToasts } = useActiveToastStore.getState();
  if (!activeToast?.isBackground || activeToast.kind !== 'error') {
    useActiveToastStore.setState({ toast });
    return;
  }
  const isRepeated = [activeToast, ...queuedToasts].some(
    other => other.message === message && other.caption === caption,
  );
  if (!isRepeated) {
    useActiveToastStore.setState({ queuedToasts: [...queuedToasts, toast] });
  }
}

export function showErrorToast(error: unknown): void {
  if (!isCancel(error)) {
    showToast(getErrorMessage(error), 'error');
  }
}

/** Hides the active toast, and shows the first of `queuedToasts` if there is one. */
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

export function clearQueuedToasts(): void {
  useActiveToastStore.setState({ queuedToasts: [] });
}

export function clearToasts(): void {
  useActiveToastStore.setState({ toast: null, queuedToasts: [] });
}
