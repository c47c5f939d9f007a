import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';

import { DEVICE_STORAGE_KEY_PREFIX } from '@/shared/user-data';

const STORAGE_KEY = `${DEVICE_STORAGE_KEY_PREFIX}deferredLink`;
const DEFERRABLE_PATH_PATTERN = /^\/?((join|claim)\/.+)/;

/** Stores an invite or claim link, because the app can be closed while the user reads a code. */
export function deferLink(path: string): void {
  const relativePath = path.match(DEFERRABLE_PATH_PATTERN)?.[1];
  if (relativePath) void AsyncStorage.setItem(STORAGE_KEY, `/${relativePath}`);
}

/** Opens the link that arrived before sign-in and profile setup were complete. */
export function useDeferredLink(): void {
  const linkTo = useLinkTo();

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEY).then(async (path) => {
      if (!path) return;
      await AsyncStorage.removeItem(STORAGE_KEY);
      linkTo(path);
    });
  }, [linkTo]);
}
