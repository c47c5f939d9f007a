import { getErrorMessage, i18n } from '../i18n';
import { confirmAction, showToast } from '../ui';

interface RequestOptions {
  /** Asked before the request is sent. */
  confirmation?: Parameters<typeof confirmAction>[0];
  send(): Promise<unknown>;
  successMessage: string;
  /** Replaces the error toast. */
  onError?(error: unknown): unknown;
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: 'error' });
}

/** Runs a write that has no form, such as a menu action, and reports its progress in toasts. */
export async function runRequest({
  confirmation,
  send,
  successMessage,
  onError = showErrorToast,
}: RequestOptions): Promise<void> {
  if (confirmation && !(await confirmAction(confirmation))) return;
  showToast(i18n.t('event:working'));
  try {
    await send();
    showToast(successMessage, { tone: 'success' });
  } catch (error) {
    onError(error);
  }
}
