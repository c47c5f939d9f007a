import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { registerUserDataCleanup } from '@/shared/user-data';

/** The composer's text by chat id. */
type Drafts = Record<string, string | undefined>;

const useDraftStore = create<Drafts>()(
  persist(() => ({}), { name: 'drafts:v1', storage: createJSONStorage(() => AsyncStorage) }),
);

registerUserDataCleanup(() => useDraftStore.setState({}, true));

export function getDraft(chatId: string): string {
  return useDraftStore.getState()[chatId] ?? '';
}

export function setDraft(chatId: string, text: string): void {
  // JSON omits undefined, so an empty draft takes no storage.
  useDraftStore.setState({ [chatId]: text || undefined });
}

export function useDraft(chatId: string): string {
  return useDraftStore((drafts) => drafts[chatId] ?? '');
}
