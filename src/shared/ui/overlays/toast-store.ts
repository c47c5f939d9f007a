import { create } from 'zustand';

import type { ButtonAction } from '../controls/Button';

interface ToastOptions {
  /** Adds an icon. */
  tone?: 'success' | 'error';
  /** Such as Undo. A toast with an action stays longer. */
  action?: ButtonAction;
}

export const useToastStore = create<{ toast: (ToastOptions & { message: string }) | null }>(() => ({
  toast: null,
}));

/** Shows `message` for a few seconds, in place of the current toast. */
export function showToast(message: string, options?: ToastOptions): void {
  useToastStore.setState({ toast: { message, ...options } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
