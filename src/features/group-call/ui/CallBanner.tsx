import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/shared/api';
import { AvatarStack, Button, FontScaleLimit, Text } from '@/shared/ui';

import { openCall } from '../model/call-actions';
import { useActiveCall } from '../model/call-store';
import { useCurrentCall } from '../model/use-current-call';

/** Shows who is in the event's call, unless this phone is in it. */
export function CallBanner({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation('call');
  const call = useCurrentCall(eventId).data?.call;
  const activeCall = useActiveCall(eventId);
  const isOnline = useIsOnline();
  if (!call || activeCall || !isOnline) return null;

  const names = call.members.map(({ displayName }) => displayName).join(', ');
  return (
    <FontScaleLimit>
      <View className="flex-row items-center gap-2.5 bg-primary-soft px-4 py-1.5">
        <AvatarStack people={call.members} maxCount={3} size={24} />
        <View className="flex-1">
          <Text variant="label" weight="semibold" color="primary">
            {t('banner.title')}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {names}
          </Text>
        </View>
        <Button
          size="small"
          label={t('banner.join')}
          aria-label={t('banner.joinLabel', { names })}
          onPress={() => void openCall(eventId)}
        />
      </View>
    </FontScaleLimit>
  );
}
