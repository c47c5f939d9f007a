import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSessionStatus } from '@/shared/session';
import { TopBarLayoutContext, useHasOpenSheet } from '@/shared/ui';

import { appModules } from '../modules';
import { startRealtimeSync } from '../runtime/start-realtime-sync';

/** Runs the realtime sync and shows the modules' top bars and overlays while signed in. */
export function SignedInShell({ children }: PropsWithChildren): ReactNode {
  const isSignedIn = useSessionStatus() === 'ready';
  const insets = useSafeAreaInsets();
  const hasOpenSheet = useHasOpenSheet();
  const [topBarHeight, setTopBarHeight] = useState(0);
  const hasTopBar = topBarHeight > 0;
  const topBarLayout = useMemo(
    () => ({ y: hasTopBar ? insets.top : 0, height: topBarHeight }),
    [hasTopBar, insets.top, topBarHeight],
  );
  // A visible top bar takes over the top inset from the screens below it.
  const screenInsets = useMemo(
    () => (hasTopBar ? { ...insets, top: 0 } : insets),
    [hasTopBar, insets],
  );
  const activeModules = isSignedIn ? appModules : [];

  useEffect(() => (isSignedIn ? startRealtimeSync() : undefined), [isSignedIn]);

  return (
    <View
      // Android has no modal flag, so TalkBack would otherwise reach the screen behind a sheet.
      importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
      // A change of that prop would otherwise move the native children to another parent.
      collapsable={false}
      className="flex-1 bg-background"
      style={{ paddingTop: topBarLayout.y }}
    >
      <View onLayout={(event) => setTopBarHeight(event.nativeEvent.layout.height)}>
        {activeModules.map(({ TopBar }, index) => TopBar && <TopBar key={index} />)}
      </View>
      <TopBarLayoutContext value={topBarLayout}>
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      </TopBarLayoutContext>
      {activeModules.map(({ Overlay }, index) => Overlay && <Overlay key={index} />)}
    </View>
  );
}
