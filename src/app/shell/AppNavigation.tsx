import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigationRef } from '@/shared/navigation';
import { ColorSchemeContext, ConfirmationHost, ToastHost } from '@/shared/ui';

import { createLinkingOptions } from '../navigation/linking';
import { NAVIGATION_THEMES } from '../navigation/navigation-theme';
import { RootStack } from '../navigation/RootStack';
import { SignedInShell } from './SignedInShell';

/** The screens and their overlays. The sheets' host is inside the container, so they can navigate. */
export function AppNavigation({ onReady }: { onReady(): void }): ReactNode {
  const { t } = useTranslation();
  const colorScheme = use(ColorSchemeContext);
  const [linkingOptions] = useState(createLinkingOptions);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linkingOptions}
      theme={NAVIGATION_THEMES[colorScheme]}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={onReady}
    >
      <BottomSheetModalProvider>
        <SignedInShell>
          <RootStack />
        </SignedInShell>
        <ConfirmationHost />
      </BottomSheetModalProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
