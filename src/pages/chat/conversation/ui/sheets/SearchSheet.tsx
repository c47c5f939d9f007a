import { use, useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeMessage } from '@/entities/message';
import { formatDate, formatListTimestamp } from '@/shared/lib/dates';
import {
  Avatar,
  Button,
  EmptyState,
  filterOptions,
  ListRow,
  SearchField,
  Sheet,
  SheetList,
  Text,
  type AvatarPerson,
} from '@/shared/ui';

import { ChatContext, usePersonLookup } from '../../model/chat-context';
import { formatClipboardText } from '../../model/list-draft';
import type { MessageRow } from '../../model/message-rows';
import type { MessageHistory } from '../../model/use-conversation';

/** How many messages the search loads when it opens, and at each request for earlier ones. */
const SEARCH_MESSAGE_COUNT = 1_000;

interface SearchItem {
  messageId: string;
  sender: AvatarPerson;
  sentAt: string;
  label: string;
  description: string;
  keywords: string;
}

interface SearchSheetProps {
  rows: MessageRow[];
  history: MessageHistory;
  onSelect(messageId: string): void;
  onClose(): void;
}

interface SearchProps extends Pick<SearchSheetProps, 'history' | 'onSelect'> {
  /** Newest first. */
  items: SearchItem[];
}

function HistoryFooter({ items, history }: Omit<SearchProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation('chat');
  const oldestItem = items.at(-1);

  return (
    <View className="items-center gap-2 pt-3">
      <Text variant="label" color="foreground-muted" className="text-center">
        {history.hasFailed
          ? t('search.earlierFailed')
          : oldestItem && t('search.searchedSince', { date: formatDate(oldestItem.sentAt) })}
      </Text>
      <Button
        size="small"
        variant="soft"
        label={t('search.searchEarlier')}
        isLoading={history.isLoading}
        onPress={() => history.loadMessages(SEARCH_MESSAGE_COUNT)}
      />
    </View>
  );
}

function Search({ items, history, onSelect }: SearchProps): ReactNode {
  const { t } = useTranslation('chat');
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const results = useMemo(() => {
    const matches = new Set(filterOptions(items, query));
    return items.filter((item) => matches.has(item));
  }, [items, query]);

  return (
    <>
      <SearchField
        autoFocus
        label={t('search.label')}
        value={text}
        onChangeText={setText}
        className="mx-4 mb-2"
      />
      {query !== '' && (
        <SheetList
          data={results}
          keyExtractor={(item) => item.messageId}
          renderItem={({ item }) => (
            <ListRow
              title={item.label}
              subtitle={item.description}
              numberOfLines={2}
              leading={<Avatar {...item.sender} size={36} />}
              detail={
                <Text variant="caption" color="foreground-muted" isTabular>
                  {formatListTimestamp(item.sentAt)}
                </Text>
              }
              onPress={() => onSelect(item.messageId)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              isCompact
              illustration="search"
              title={t('search.emptyTitle')}
              message={t('search.emptyMessage')}
            />
          }
          ListFooterComponent={
            history.hasOlderMessages ? <HistoryFooter items={items} history={history} /> : null
          }
        />
      )}
    </>
  );
}

/** Searches the messages on the phone, so that it works offline. */
export function SearchSheet({ rows, history, onSelect, onClose }: SearchSheetProps): ReactNode {
  const { t } = useTranslation('chat');
  const { blockedUserIds } = use(ChatContext);
  const getPerson = usePersonLookup();
  const items = rows
    .map((row) => row.message)
    .filter(
      ({ kind, deletedAt, senderId }) =>
        kind !== 'system' && !deletedAt && !blockedUserIds?.has(senderId),
    )
    .map((message): SearchItem => {
      const sender = getPerson(message.senderId);
      return {
        messageId: message.id,
        sender,
        sentAt: message.sentAt,
        label: sender.displayName,
        description: describeMessage(message),
        keywords: formatClipboardText(message),
      };
    })
    .reverse();

  // `loadMessages` does nothing while a page is in flight, so the first request waits for it.
  const hasRequestedHistory = useRef(false);
  useEffect(() => {
    if (hasRequestedHistory.current || history.isLoading) return;
    hasRequestedHistory.current = true;
    history.loadMessages(SEARCH_MESSAGE_COUNT - rows.length);
  }, [history, rows.length]);

  function selectMessage(messageId: string): void {
    onClose();
    onSelect(messageId);
  }

  return (
    <Sheet isOpen isTall title={t('search.title')} onClose={onClose}>
      <Search items={items} history={history} onSelect={selectMessage} />
    </Sheet>
  );
}
