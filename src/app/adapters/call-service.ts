import { requireNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

import { i18n } from '@/shared/i18n';

/** Implemented in modules/call-service, for Android only. */
interface CallServiceModule {
  start(channelName: string, title: string, text: string): Promise<void>;
}

let taskCompletion = Promise.resolve();

AppRegistry.registerHeadlessTask('CallService', () => () => taskCompletion);

/** Starts the microphone foreground service. Returns the function that stops it. */
export async function startCallService(): Promise<() => void> {
  let completeTask: () => void;
  taskCompletion = new Promise((resolve) => (completeTask = resolve));
  await requireNativeModule<CallServiceModule>('CallService').start(
    i18n.t('call:notification.channel'),
    i18n.t('call:notification.title'),
    i18n.t('call:notification.text'),
  );
  return () => completeTask();
}
