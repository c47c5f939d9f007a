import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSessionStatus } from '@/shared/session';

import { appModules } from '../modules';
import { startRealtimeSync } from '../runtime/start-realtime-sync';

/** Runs the realtime sync and shows the modules' top bars and overlays while signed in. */
export function SignedInShell({ children }: PropsWithChildren): ReactNode {
  const isSignedIn = useSessionStatus() === 'ready';
  const insets = useSafeAreaInsets();
  const [hasTopBar, setHasTopBar] = useState(false);
  // A visible top bar takes over the top inset from the screens below it.
  const screenInsets = useMemo(
    () => (hasTopBar ? { ...insets, top: 0 } : insets),
    [hasTopBar, insets],
  );
  const activeModules = isSignedIn ? appModules : [];

  useEffect(() => (isSignedIn ? startRealtimeSync() : undefined), [isSignedIn]);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: hasTopBar ? insets.top : 0 }}>
      <View onLayout={(event) => setHasTopBar(event.nativeEvent.layout.height > 0)}>
        {activeModules.map(({ TopBar }, index) => TopBar && <TopBar key={index} />)}
      </View>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {activeModules.map(({ Overlay }, index) => Overlay && <Overlay key={index} />)}
    </View>
  );
}
