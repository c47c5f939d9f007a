import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '../../api';
import { useThemeColors } from '../theme/color-scheme';

/** Returns a list's `refreshControl`. It spins until the result of `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      // A refetch is paused while offline, so its promise stays pending until the next reconnect.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => void handleRefresh()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
