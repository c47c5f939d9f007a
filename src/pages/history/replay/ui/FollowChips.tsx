import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SCREEN_MARGIN } from '@/shared/config';
import { useCurrentUserId } from '@/shared/session';
import { Chip } from '@/shared/ui';

import type { MemberTrack } from '../model/replay-tracks';
import type { ReplayFocus } from './ReplayMap';

interface FollowChipsProps {
  tracks: MemberTrack[];
  focus: ReplayFocus;
  onFocusChange(focus: ReplayFocus): void;
}

export const FollowChips = memo(function FollowChips({
  tracks,
  focus,
  onFocusChange,
}: FollowChipsProps): ReactNode {
  const { t } = useTranslation('history');
  const ownUserId = useCurrentUserId();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -SCREEN_MARGIN }}
    >
      <View role="radiogroup" aria-label={t('replay.follow')} className="flex-row gap-2 px-4">
        <Chip
          icon={Users}
          label={t('replay.everyone')}
          isSelected={focus.kind === 'everyone'}
          onPress={() => onFocusChange({ kind: 'everyone' })}
        />
        {tracks.map(({ participant: { userId, displayName } }) => (
          <Chip
            key={userId}
            label={userId === ownUserId ? t('you') : displayName}
            isSelected={focus.userId === userId}
            onPress={() => onFocusChange({ kind: 'member', userId })}
          />
        ))}
      </View>
    </ScrollView>
  );
});
