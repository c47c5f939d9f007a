import type { ReactNode } from 'react';

import { Text, useMemberTextColor } from '@/shared/ui';

import { usePersonLookup } from '../../model/chat-context';
import type { MessageRow } from '../../model/message-rows';

/** Renders only for the first message of another person's group. */
export function SenderName({ row, className }: { row: MessageRow; className?: string }): ReactNode {
  const getPerson = usePersonLookup();
  const { displayName, joinIndex } = getPerson(row.message.senderId);
  const color = useMemberTextColor(joinIndex);

  if (row.isOwn || !row.isGroupStart) return null;
  return (
    <Text
      variant="caption"
      weight="semibold"
      numberOfLines={1}
      className={className}
      style={{ color }}
    >
      {displayName}
    </Text>
  );
}
