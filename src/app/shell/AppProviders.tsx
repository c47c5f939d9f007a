import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/shared/api';
import { THEME_COLORS } from '@/shared/config';
import { i18n } from '@/shared/i18n';
import { ColorSchemeContext } from '@/shared/ui';

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: THEME_COLORS[colorScheme].background }}
    >
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
