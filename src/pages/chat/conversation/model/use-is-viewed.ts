import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Whether the screen is focused and the app is in the foreground. */
export function useIsViewed(): boolean {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return isScreenFocused && isAppActive;
}
