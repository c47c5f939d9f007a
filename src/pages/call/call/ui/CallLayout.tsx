import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EventCover } from '@/entities/event';
import { useCallTimer } from '@/features/group-call';
import { useGetEvent, type Call } from '@/shared/api';
import { Badge, Header, Screen, Text } from '@/shared/ui';

const COVER_HEIGHT = 148;

interface CallLayoutProps {
  eventId: string;
  /** Undefined while joining. */
  call: Call | undefined;
  isReconnecting?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

function CallSummary({ call }: Pick<CallLayoutProps, 'call'>): ReactNode {
  const { t } = useTranslation('call');
  const timerText = useCallTimer(call);

  return (
    <Text color="foreground-muted" weight="medium" isTabular className="py-[3px] text-center">
      {call ? `${timerText} · ${t('memberCount', { count: call.members.length })}` : t('joining')}
    </Text>
  );
}

export function CallLayout({
  eventId,
  call,
  isReconnecting,
  footer,
  children,
}: CallLayoutProps): ReactNode {
  const { t } = useTranslation('call');
  const event = useGetEvent(eventId).data;
  const insets = useSafeAreaInsets();

  return (
    <Screen
      isScrollable
      isFullBleed
      contentClassName=""
      header={<Header variant="floating" />}
      footer={footer}
    >
      <View className="bg-surface" style={{ height: insets.top + COVER_HEIGHT }}>
        {event && <EventCover event={event} className="-mt-6 flex-1" />}
      </View>
      <View className="-mt-6 grow gap-4 rounded-t-sheet bg-background px-4 pt-5">
        <View className="items-center gap-0.5">
          <Text
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {call?.eventTitle ?? event?.title ?? t('title')}
          </Text>
          {isReconnecting ? (
            <Badge hasDot tone="warning" label={t('reconnecting')} />
          ) : (
            <CallSummary call={call} />
          )}
        </View>
        <View className="grow justify-center gap-4">{children}</View>
      </View>
    </Screen>
  );
}
