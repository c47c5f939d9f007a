import { Platform } from 'react-native';

import { getDevice } from '@/shared/device';
import { i18n } from '@/shared/i18n';
import { confirmAction } from '@/shared/ui';

import { isAccessGranted, useTrackerStatus } from './tracker-status';

/** Resolves to whether positions are available. */
export async function requestLocationAccess(): Promise<boolean> {
  const access = await getDevice().location.requestForegroundAccess();
  useTrackerStatus.setState({ access, wasAccessRequested: true });
  return isAccessGranted(access);
}

/** Explains background access before the system asks, as both stores require. */
export async function offerBackgroundAccess(): Promise<void> {
  if (useTrackerStatus.getState().access !== 'foreground') return;
  const isAccepted = await confirmAction({
    title: i18n.t('location:access.backgroundTitle'),
    message: i18n.t(
      Platform.OS === 'ios' ? 'location:access.backgroundIos' : 'location:access.backgroundAndroid',
    ),
    confirmLabel: i18n.t('actions.continue'),
    cancelLabel: i18n.t('location:access.notNow'),
  });
  if (isAccepted)
    useTrackerStatus.setState({ access: await getDevice().location.requestBackgroundAccess() });
}
