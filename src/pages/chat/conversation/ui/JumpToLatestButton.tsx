import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countsAsUnread } from '@/entities/message';
import { useCurrentUserId } from '@/shared/session';
import { CountBadge, IconButton } from '@/shared/ui';

import type { MessageRow } from '../model/message-rows';

/** Counts the messages of other people that arrive while it is mounted. */
export function JumpToLatestButton({
  rows,
  onPress,
}: {
  rows: MessageRow[];
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation('chat');
  const userId = useCurrentUserId();
  const [mountSequence] = useState(() => rows.findLast((row) => !row.entry)?.message.sequence ?? 0);
  const newRows = rows.filter(
    ({ message }) => message.sequence > mountSequence && countsAsUnread(message, userId),
  );

  return (
    <View className="absolute bottom-3 right-4 rounded-full border border-border-strong">
      <IconButton
        variant="floating"
        icon={ChevronDown}
        label={t('conversation.jumpToLatest')}
        onPress={onPress}
      />
      <View pointerEvents="none" className="absolute -right-1 -top-1.5">
        <CountBadge count={newRows.length} />
      </View>
    </View>
  );
}
