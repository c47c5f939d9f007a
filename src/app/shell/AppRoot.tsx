import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { navigationRef } from '@/shared/navigation';

import { createLinkingOptions } from '../navigation/linking';
import { RootStack } from '../navigation/RootStack';
import { startRuntime } from '../runtime/start-runtime';
import { SignedInShell } from './SignedInShell';

export function AppRoot(): ReactNode {
  const [linkingOptions] = useState(createLinkingOptions);
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    void startRuntime().then(() => setIsStarted(true));
  }, []);

  if (!isStarted) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <NavigationContainer ref={navigationRef} linking={linkingOptions}>
                <SignedInShell>
                  <RootStack />
                </SignedInShell>
              </NavigationContainer>
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
