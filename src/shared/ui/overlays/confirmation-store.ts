import { create } from 'zustand';

interface ConfirmationOptions {
  /** A question, such as "Delete this expense?". */
  title: string;
  message?: string;
  confirmLabel: string;
  /** The default is "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Confirmation extends ConfirmationOptions {
  id: number;
  resolve(isConfirmed: boolean): void;
}

let nextConfirmationId = 0;

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().confirmation?.resolve(isConfirmed);
  useConfirmationStore.setState({ confirmation: null });
}

/** Asks in a sheet. Resolves to false if the user cancels, or if another call replaces this one. */
export function confirmAction(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({
      confirmation: { ...options, id: nextConfirmationId++, resolve },
    });
  });
}
