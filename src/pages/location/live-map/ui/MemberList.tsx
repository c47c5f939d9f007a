import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@/shared/ui';

import type { MapMember } from '../model/map-members';
import type { MapFocusState } from '../model/use-map-focus';
import { MemberDetails } from './MemberDetails';
import { MemberRow } from './MemberRow';

const INITIAL_ROW_COUNT = 40;

interface MemberListProps {
  members: MapMember[];
  focus: MapFocusState;
  nowMs: number;
}

/** The other members. The followed one moves to a card at the top. */
export function MemberList({
  members,
  focus: { followedUserId, setFocus },
  nowMs,
}: MemberListProps): ReactNode {
  const { t } = useTranslation('location');
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const ownPoint = members.find(({ isOwn }) => isOwn)?.point ?? null;
  const otherMembers = members.filter(({ isOwn }) => !isOwn);
  const followedMember = otherMembers.find(
    ({ participant, point }) => point && participant.userId === followedUserId,
  );
  const listedMembers = otherMembers.filter((member) => member !== followedMember);
  const stopFollowing = (): void => setFocus({ kind: 'everyone' });

  if (otherMembers.length === 0) return <Text color="foreground-muted">{t('member.alone')}</Text>;
  return (
    <View className="-mt-2.5">
      {followedMember && (
        <View className="mb-1 mt-2.5 rounded-card border border-border-strong bg-card px-3">
          <MemberRow
            member={followedMember}
            ownPoint={ownPoint}
            nowMs={nowMs}
            onPress={stopFollowing}
          />
          <MemberDetails member={followedMember} onStopFollowing={stopFollowing} />
        </View>
      )}
      {listedMembers.slice(0, rowLimit).map((member) => (
        <MemberRow
          key={member.participant.userId}
          member={member}
          ownPoint={ownPoint}
          nowMs={nowMs}
          onPress={() => setFocus({ kind: 'member', userId: member.participant.userId })}
        />
      ))}
      {listedMembers.length > rowLimit && (
        <Button
          variant="text"
          label={t('member.showAll', { count: otherMembers.length })}
          onPress={() => setRowLimit(Infinity)}
        />
      )}
    </View>
  );
}
