import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { EventCover, formatEventDateTime } from '@/entities/event';
import type { Event, Invite } from '@/shared/api';
import { SHADOWS } from '@/shared/config';
import { getDevice } from '@/shared/device';
import { Card, IconButton, showToast, Text } from '@/shared/ui';

const QR_CODE_SIZE = 156;

export function InviteCard({ event, invite }: { event: Event; invite: Invite }): ReactNode {
  const { t } = useTranslation('event');

  async function copyLink(): Promise<void> {
    await getDevice().clipboard.writeText(invite.url);
    showToast(t('invite.copied'), { tone: 'success' });
  }

  return (
    <Card padding="none">
      <EventCover event={event} className="h-36" />
      <View
        accessible
        role="img"
        aria-label={t('invite.qrCode')}
        className="-mt-28 self-center rounded-card bg-on-media p-4"
        style={SHADOWS.floating}
      >
        <QRCode value={invite.url} size={QR_CODE_SIZE} />
      </View>
      <View className="gap-1.5 p-4 pt-5">
        <Text role="heading" variant="section" className="text-center">
          {t('invite.heading')}
        </Text>
        <Text color="foreground-muted" className="text-center">
          {t('invite.validity', { date: formatEventDateTime(invite.expiresAt, event.timezone) })}
        </Text>
        <View className="mt-3 flex-row items-center rounded-control bg-surface py-1 pl-3.5 pr-1">
          <Text selectable variant="label" weight="medium" numberOfLines={1} className="flex-1">
            {invite.url}
          </Text>
          <IconButton
            variant="surface"
            icon={Copy}
            color="primary"
            label={t('invite.copy')}
            onPress={() => void copyLink()}
          />
        </View>
      </View>
    </Card>
  );
}
