import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Poll, PollOption } from '@/shared/api';
import { useCurrentUserId } from '@/shared/session';
import { AvatarStack, Icon, Text, Touchable, useIsLargeText } from '@/shared/ui';

import { ChatContext, usePersonLookup } from '../../model/chat-context';
import { submitChange } from '../../model/chat-writes';
import type { MessageRow } from '../../model/message-rows';
import { useMenuTrigger } from '../../model/use-menu-trigger';
import { ListCard } from './ListCard';

const CHOICE_STYLES = {
  single: { role: 'radio', icon: Circle, selectedIcon: CircleCheck },
  multi: { role: 'checkbox', icon: Square, selectedIcon: SquareCheck },
} as const;

export function PollCard({ row, poll }: { row: MessageRow; poll: Poll }): ReactNode {
  const { t } = useTranslation('chat');
  const userId = useCurrentUserId();
  const getPerson = usePersonLookup();
  const { openSheet } = use(ChatContext);
  const { openMenu } = useMenuTrigger(row.message);
  const isLargeText = useIsLargeText();

  const choice = poll.multi ? 'multi' : 'single';
  const { role, icon, selectedIcon } = CHOICE_STYLES[choice];
  const voterCount = new Set(poll.options.flatMap((option) => option.voterIds)).size;
  const selectedIds = poll.options
    .filter((option) => option.voterIds.includes(userId))
    .map((option) => option.id);

  function toggleOption(optionId: string): void {
    const otherIds = poll.multi ? selectedIds.filter((id) => id !== optionId) : [];
    const optionIds = selectedIds.includes(optionId) ? otherIds : [...otherIds, optionId];
    void submitChange(row.message, { type: 'vote', optionIds });
  }

  function renderOption({ id, text, voterIds }: PollOption): ReactNode {
    const isSelected = selectedIds.includes(id);
    return (
      <Touchable
        key={id}
        role={role}
        aria-checked={isSelected}
        aria-label={`${text}, ${t('poll.voteCount', { count: voterIds.length })}`}
        onPress={() => toggleOption(id)}
        onLongPress={openMenu}
        className="overflow-hidden rounded-control bg-surface"
      >
        <View
          className={`absolute bottom-0 left-0 top-0 ${isSelected ? 'bg-primary/20' : 'bg-foreground/10'}`}
          style={{ width: `${(100 * voterIds.length) / Math.max(voterCount, 1)}%` }}
        />
        <View className="min-h-11 flex-row items-center gap-2 px-2.5 py-1.5">
          <Icon
            icon={isSelected ? selectedIcon : icon}
            color={isSelected ? 'primary' : 'foreground-muted'}
          />
          <Text className="flex-1">{text}</Text>
          {isLargeText ? (
            <Text variant="micro" weight="semibold" isTabular>
              {voterIds.length}
            </Text>
          ) : (
            <AvatarStack
              people={voterIds.slice(0, 3).map(getPerson)}
              totalCount={voterIds.length}
              maxCount={3}
              size={20}
            />
          )}
        </View>
      </Touchable>
    );
  }

  const showVotes = {
    label: t('poll.showVotes'),
    onPress: () => openSheet?.({ name: 'votes', messageId: row.message.id }),
  };

  return (
    <ListCard
      row={row}
      title={poll.question}
      summary={t(`poll.${choice}`)}
      action={voterCount > 0 ? showVotes : undefined}
    >
      <View className="gap-1.5">{poll.options.map(renderOption)}</View>
    </ListCard>
  );
}
