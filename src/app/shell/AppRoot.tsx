import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { startRuntime } from '../runtime/start-runtime';
import { loadFonts } from '../styles/load-fonts';
import { AppNavigation } from './AppNavigation';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { FailureScreen } from './FailureScreen';

type StartStatus = 'starting' | 'started' | 'failed';

// This runs at module scope, because the splash screen can hide before the first effect.
void SplashScreen.preventAutoHideAsync();

/** A font failure does not stop the app: text then uses the system font. */
async function startApp(): Promise<StartStatus> {
  const [runtimeResult] = await Promise.allSettled([startRuntime(), loadFonts()]);
  if (runtimeResult.status === 'fulfilled') return 'started';
  console.error('startRuntime rejected', runtimeResult.reason);
  return 'failed';
}

export function AppRoot(): ReactNode {
  const [status, setStatus] = useState<StartStatus>('starting');

  useEffect(() => {
    if (status === 'starting') void startApp().then(setStatus);
  }, [status]);

  return (
    <AppProviders>
      <ErrorBoundary>
        {status === 'started' && <AppNavigation onReady={SplashScreen.hide} />}
        {status === 'failed' && (
          <FailureScreen reason="startFailure" onRetry={() => setStatus('starting')} />
        )}
      </ErrorBoundary>
    </AppProviders>
  );
}
