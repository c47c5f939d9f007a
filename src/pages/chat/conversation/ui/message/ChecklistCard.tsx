import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Checklist, ChecklistItem } from '@/shared/api';
import { useCurrentUserId } from '@/shared/session';
import { Avatar, Checkbox, showToast, Text } from '@/shared/ui';

import { usePersonLookup } from '../../model/chat-context';
import { submitChange } from '../../model/chat-writes';
import type { MessageRow } from '../../model/message-rows';
import { ListCard } from './ListCard';

const COLLAPSED_ITEM_COUNT = 8;

export function ChecklistCard({
  row,
  checklist: { items },
}: {
  row: MessageRow;
  checklist: Checklist;
}): ReactNode {
  const { t } = useTranslation('chat');
  const userId = useCurrentUserId();
  const getPerson = usePersonLookup();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [row.message.id]);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  const doneCount = items.filter((item) => item.doneBy).length;

  function toggleItem({ id, doneBy }: ChecklistItem): void {
    if (doneBy && doneBy !== userId) {
      showToast(t('checklist.tickedByOther', { name: getPerson(doneBy).displayName }));
    } else {
      void submitChange(row.message, { type: 'tick', itemId: id, isDone: !doneBy });
    }
  }

  function renderItem(item: ChecklistItem): ReactNode {
    const person = item.doneBy ? getPerson(item.doneBy) : undefined;
    return (
      <Checkbox
        key={item.id}
        label={
          person
            ? t('checklist.tickedBy', { text: item.text, name: person.displayName })
            : item.text
        }
        isChecked={person !== undefined}
        onChange={() => toggleItem(item)}
      >
        <Text
          color={person ? 'foreground-muted' : 'foreground'}
          className={`flex-1 py-1 ${person ? 'line-through' : ''}`}
        >
          {item.text}
        </Text>
        {person && <Avatar {...person} size={22} />}
      </Checkbox>
    );
  }

  const showAll = {
    label: t('checklist.showAll', { count: items.length }),
    onPress: () => setIsExpanded(true),
  };

  return (
    <ListCard
      row={row}
      title={row.message.body || t('kinds.checklist')}
      summary={t('checklist.progress', { doneCount, count: items.length })}
      action={visibleItems.length < items.length ? showAll : undefined}
    >
      {visibleItems.map(renderItem)}
    </ListCard>
  );
}
