import { create } from 'zustand';

import { registerUserDataCleanup } from '@/shared/user-data';

/** The message whose report sheet is open. */
export const useReportStore = create<{ messageId: string | null }>(() => ({ messageId: null }));

export function openReportSheet(messageId: string): void {
  useReportStore.setState({ messageId });
}

export function closeReportSheet(): void {
  useReportStore.setState({ messageId: null });
}

registerUserDataCleanup(closeReportSheet);
