import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openCall, useCurrentCall } from '@/features/group-call';
import { hasErrorStatus } from '@/shared/api';
import {
  BottomBar,
  Button,
  EmptyState,
  Header,
  OfflineBanner,
  QueryState,
  Screen,
  Skeleton,
} from '@/shared/ui';

import { CallLayout } from './CallLayout';
import { MemberGrid } from './MemberGrid';

function CallSkeleton(): ReactNode {
  return (
    <View className="grow items-center justify-center gap-3">
      <Skeleton width="60%" height={24} />
      <Skeleton width="35%" height={16} />
      <View className="mt-4 flex-row justify-between self-stretch">
        <Skeleton shape="card" width="48%" height={164} />
        <Skeleton shape="card" width="48%" height={164} />
      </View>
    </View>
  );
}

/** Shows the call to someone who has not joined it, as after a tap on its push. */
export function CallPreviewScreen({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation('call');
  const query = useCurrentCall(eventId);
  const call = hasErrorStatus(query.error, 404) ? undefined : query.data?.call;
  const joinAction = {
    label: t(call ? 'join' : 'start'),
    icon: Phone,
    onPress: () => void openCall(eventId),
  };

  if (!call) {
    return (
      <Screen isScrollable header={<Header title={t('title')} />}>
        <QueryState query={query} skeleton={<CallSkeleton />}>
          {() => (
            <EmptyState
              illustration="call"
              title={t('empty.title')}
              message={t('empty.message')}
              action={joinAction}
            />
          )}
        </QueryState>
      </Screen>
    );
  }
  return (
    <CallLayout
      eventId={eventId}
      call={call}
      footer={
        <BottomBar>
          <Button {...joinAction} />
        </BottomBar>
      }
    >
      <OfflineBanner />
      <MemberGrid
        members={call.members}
        getStatus={({ isMuted }) => (isMuted ? 'muted' : 'connected')}
      />
    </CallLayout>
  );
}
