import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { enqueueReadMarker } from '@/entities/message';
import type { Chat } from '@/shared/api';

/** Moves the read marker to `sequence` while the screen is focused and the app is active. */
export function useReadMarker(chat: Chat, sequence: number): void {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const shouldAdvance = isScreenFocused && isAppActive && sequence > chat.readSequence;

  useEffect(() => {
    if (!shouldAdvance) return;
    enqueueReadMarker({ chatId: chat.id, sequence }).catch((error) =>
      console.warn('failed to store a read marker', error),
    );
  }, [shouldAdvance, chat.id, sequence]);
}
