import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { registerUserDataCleanup } from '@/shared/user-data';

export const usePromptStore = create(
  persist(() => ({ isAnswered: false }), {
    name: 'notificationPrompt:v1',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

registerUserDataCleanup(() => usePromptStore.setState({ isAnswered: false }));
