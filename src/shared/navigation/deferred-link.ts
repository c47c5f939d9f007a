import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLinkTo } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryClient, TRANSIENT_QUERY_OPTIONS } from '../api';
import { DEVICE_STORAGE_KEY_PREFIX } from '../user-data';

const STORAGE_KEY = `${DEVICE_STORAGE_KEY_PREFIX}deferredLink`;
const QUERY_KEY = [STORAGE_KEY];
const DEFERRABLE_PATH_PATTERN = /^\/?((join|claim)\/.+)/;

/** Stores an invite or claim link, because the app can be closed while the user reads a code. */
export async function deferLink(path: string): Promise<void> {
  const relativePath = path.match(DEFERRABLE_PATH_PATTERN)?.[1];
  if (!relativePath) return;
  await AsyncStorage.setItem(STORAGE_KEY, `/${relativePath}`);
  await queryClient.resetQueries({ queryKey: QUERY_KEY });
}

/** Returns the path of the stored link, such as `/join/<token>`. */
export function useDeferredPath(): string | null {
  const { data } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: QUERY_KEY,
    queryFn: () => AsyncStorage.getItem(STORAGE_KEY),
    networkMode: 'always',
  });
  return data ?? null;
}

/** Opens the link that arrived before sign-in and profile setup were complete. */
export function useOpenDeferredLink(): void {
  const linkTo = useLinkTo();

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEY).then(async (path) => {
      if (!path) return;
      await AsyncStorage.removeItem(STORAGE_KEY);
      linkTo(path);
    });
  }, [linkTo]);
}
