import { create } from 'zustand';
import type { IconName } from '../components/ui/Icon';

type ConfirmationOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  icon?: IconName;
};

type DialogState = {
  request:
    | (ConfirmationOptions & { resolve(isConfirmed: boolean): void })
    | null;
};

export const useDialogStore = create<DialogState>(() => ({ request: null }));

export function resolveConfirmation(isConfirmed: boolean): void {
  useDialogStore.getState().request?.resolve(isConfirmed);
  useDialogStore.setState({ request: null });
}

/** Resolves to false when cancelled, or when another request replaces it. */
export function requestConfirmation(
  options: ConfirmationOptions,
): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise(resolve => {
    useDialogStore.setState({ request: { ...options, resolve } });
  });
}
