import Navigation from 'lucide-react-native/icons/navigation';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showErrorToast } from '@/shared/lib/run-request';
import { navigationRef } from '@/shared/navigation';
import { Icon, showToast, Text, Touchable } from '@/shared/ui';

import { stopAllSharing } from '../model/sharing-actions';
import { useActiveSharing } from '../model/sharing-store';
import { useIsLocationBlocked, useTrackerStatus } from '../model/tracker-status';

/** Shows on every screen that the phone is sharing, except where that event's own switch does. */
export function SharingBar(): ReactNode {
  const { t } = useTranslation('location');
  const activeSharing = useActiveSharing();
  const isBlocked = useIsLocationBlocked();
  const visibleSwitchEventId = useTrackerStatus((status) => status.visibleSwitchEventId);
  const sharing = activeSharing.find(({ eventId }) => eventId !== visibleSwitchEventId);
  if (!sharing) return null;

  const color = isBlocked ? 'warning' : 'primary';
  const title = t(isBlocked ? 'bar.paused' : 'bar.sharing');
  const audience =
    activeSharing.length > 1 ? t('bar.eventCount', { count: activeSharing.length }) : sharing.title;

  return (
    <View
      className={`mx-4 flex-row rounded-full ${isBlocked ? 'bg-warning-soft' : 'bg-primary-soft'} mb-1`}
    >
      <Touchable
        aria-label={`${title}, ${audience}`}
        onPress={() => navigationRef.navigate('LiveMap', { eventId: sharing.eventId })}
        className="min-h-11 flex-1 flex-row items-center gap-2 pl-4"
      >
        <Icon icon={isBlocked ? NavigationOff : Navigation} size={16} color={color} />
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="flex-1"
        >
          <Text variant="label" weight="semibold" color={color} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {` · ${audience}`}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('bar.stopLabel')}
        onPress={() => stopAllSharing().then(() => showToast(t('sharing.stopped')), showErrorToast)}
        className="justify-center px-4"
      >
        <Text variant="label" weight="bold" color={color} maxFontSizeMultiplier={1.3}>
          {t('bar.stop')}
        </Text>
      </Touchable>
    </View>
  );
}
