import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ActiveCall } from '@/features/group-call';
import { Banner, Illustration, Spinner, Text } from '@/shared/ui';

import { getMemberStatus } from '../model/member-status';
import { useSpeakingMemberIds } from '../model/use-speaking-member-ids';
import { CallControls } from './CallControls';
import { CallLayout } from './CallLayout';
import { MemberGrid } from './MemberGrid';

export function ActiveCallScreen({ activeCall }: { activeCall: ActiveCall }): ReactNode {
  const { t } = useTranslation('call');
  const speakingIds = useSpeakingMemberIds();
  const { eventId, call, isReconnecting, peerStatuses } = activeCall;
  const members = call?.members ?? [];
  const failedNames = members
    .filter(({ id }) => peerStatuses[id] === 'failed')
    .map(({ displayName }) => displayName);

  return (
    <CallLayout
      eventId={eventId}
      call={call}
      isReconnecting={isReconnecting}
      footer={<CallControls activeCall={activeCall} />}
    >
      {failedNames.length > 0 && (
        <Banner
          tone="danger"
          icon={WifiOff}
          message={t('peerFailure', { names: failedNames.join(', ') })}
        />
      )}
      {call ? (
        <MemberGrid
          members={members}
          getStatus={(member) => getMemberStatus(member, activeCall, speakingIds)}
        />
      ) : (
        <View className="items-center gap-6">
          <Illustration name="call" size={160} />
          <Spinner />
        </View>
      )}
      {members.length === 1 && (
        <View className="mt-2 max-w-[300px] gap-1 self-center">
          <Text variant="section" className="text-center">
            {t('waiting.title')}
          </Text>
          <Text color="foreground-muted" className="text-center">
            {t('waiting.message')}
          </Text>
        </View>
      )}
    </CallLayout>
  );
}
